import type { shortlists as english } from '../en/shortlists';

export const shortlists: typeof english = {
  title: 'Seleções',
  create: 'Enviar seleção',
  propertyCount_one: '{{count}} imóvel',
  propertyCount_other: '{{count}} imóveis',
  answers: {
    interested: 'Tem interesse',
    not_interested: 'Sem interesse',
    unanswered: 'Sem resposta',
  },
  hiddenProperty: 'Não aparece mais',
  scheduleVisit: 'Agendar visita: {{title}}',
  resend: 'Reenviar',
  message: 'Olá! Veja o que separei para você. Abra o link e marque o que gostar.',
  revocation: {
    action: 'Desativar',
    title: 'Desativar este link?',
    message: 'O link deixa de funcionar para sempre. As respostas já recebidas continuam aqui.',
    offlineWarning:
      'Você está offline. O link continua funcionando até esta alteração sincronizar.',
    status: 'Desativada',
  },
  form: {
    title: 'Nova seleção',
    searchPlaceholder: 'Buscar imóveis',
    groups: { matches: 'Compatíveis', others: 'Outros imóveis' },
    noSelection: 'Escolha pelo menos um imóvel',
    selection_one: '{{count}} imóvel para {{name}}',
    selection_other: '{{count}} imóveis para {{name}}',
    sendByWhatsApp: 'Enviar pelo WhatsApp',
    shareLink: 'Compartilhar link',
    offline: 'Você está offline. É preciso ter conexão para criar o link.',
    emptyTitle: 'Nenhum imóvel ativo',
    emptyMessage: 'Publique ou ative um imóvel para enviá-lo em uma seleção.',
  },
};
