import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offlineBanner: 'Offline – sincronizaremos depois',
  pending: 'Aguardando envio',
  refused: 'Não sincronizado',
  refusedCount_one: '{{count}} alteração não sincronizada',
  refusedCount_other: '{{count}} alterações não sincronizadas',
  errors: {
    offline: 'Você está offline. Conecte-se à internet e tente de novo.',
    noResponse: 'Não foi possível acessar o Doorfolio. Verifique sua conexão e tente de novo.',
    unexpectedResponse: 'O Doorfolio está indisponível no momento. Tente de novo em instantes.',
    unknown: 'Algo deu errado. Tente de novo.',
  },
  limits: {
    properties_one: 'Seu plano permite {{count}} imóvel.',
    properties_other: 'Seu plano permite {{count}} imóveis.',
    photos_one: 'Seu plano permite {{count}} foto por imóvel.',
    photos_other: 'Seu plano permite {{count}} fotos por imóvel.',
    activation_one:
      'Seu plano permite {{count}} imóvel. Exclua alguns ou mude de plano para ativar este.',
    activation_other:
      'Seu plano permite {{count}} imóveis. Exclua alguns ou mude de plano para ativar este.',
  },
  recordType: {
    agent: 'perfil',
    property: 'imóvel',
    lead: 'cliente',
    visit: 'visita',
    enquiry: 'mensagem',
    shortlist: 'seleção',
  },
  changeKind: {
    create: 'Cadastro de {{recordType}}',
    update: 'Edição de {{recordType}}',
    delete: 'Exclusão de {{recordType}}',
  },
  list: {
    help: 'Estas alterações estão salvas apenas neste celular.',
    blocked: 'Aguardando uma alteração acima',
    emptyTitle: 'Tudo sincronizado',
    emptyMessage: 'Todas as suas alterações estão salvas na sua conta.',
  },
  discardDialog: {
    title: 'Descartar esta alteração?',
    create: 'Este cadastro existe apenas neste celular e será removido.',
    update: 'O que você alterou nesta edição será perdido.',
    delete: 'A exclusão será desfeita.',
  },
};
