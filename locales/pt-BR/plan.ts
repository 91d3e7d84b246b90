import type { plan as english } from '../en/plan';

export const plan: typeof english = {
  title: 'Plano',
  tier: {
    free: 'Grátis',
    premium: 'Premium',
  },
  tierTitle: {
    free: 'Plano grátis',
    premium: 'Plano Premium',
  },
  currentPlan: 'Seu plano atual',
  activeUntil: 'Ativo até {{date}}',
  usage: {
    properties: 'Imóveis',
    photos: 'Fotos por imóvel',
    amount: '{{used}} de {{limit}}',
  },
  benefits: {
    properties: 'Até {{limit}} imóveis',
    photos: 'Até {{limit}} fotos por imóvel',
  },
  offerPrice_one: '{{price}} por {{count}} mês',
  offerPrice_other: '{{price}} por {{count}} meses',
  noOffers: 'O Premium não está à venda no momento.',
  upgrade: 'Assinar Premium',
  renew: 'Renovar',
  manage: 'Gerenciar assinatura',
  restore: 'Restaurar compra',
  purchase: {
    confirmed: 'Obrigado por escolher o Premium',
    requested: 'Assinatura solicitada',
    pending:
      'Seu pedido está pendente. Enviaremos a fatura para {{email}} e atualizaremos seu plano após o pagamento.',
  },
  restored: {
    free: 'Atualizado: você está no plano grátis',
    premium: 'Atualizado: você está no Premium',
  },
  billingMail: {
    subject: 'Minha assinatura do Doorfolio',
    noMailApp: 'Nenhum app de e-mail encontrado. Escreva para {{billingEmail}}.',
  },
  terms: 'Termos do contrato',
  termsTitle: {
    free: 'Termos do plano grátis',
    premium: 'Termos do plano Premium',
  },
  limitDialog: {
    title: 'Limite do plano atingido',
    dismiss: 'Agora não',
    viewPlan: 'Ver plano',
  },
};
