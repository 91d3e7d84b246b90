import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Configurações',
  version: 'Doorfolio versão {{version}}',
  data: {
    title: 'Seus dados',
    unsynced: 'Não sincronizado',
    noUnsynced: 'Nada',
    importLeads: 'Importar clientes',
    export: 'Exportar dados',
  },
  account: {
    title: 'Conta',
    signedInAs: 'Conta: {{email}}',
  },
  deletion: {
    action: 'Excluir conta',
    title: 'Excluir sua conta?',
    message:
      'Suas páginas públicas saem do ar na hora. Seus imóveis, fotos, clientes e visitas são apagados em até 30 dias. Não é possível desfazer.',
    prompt: 'Digite {{word}} para confirmar',
    done: 'Sua conta está sendo excluída',
  },
};
