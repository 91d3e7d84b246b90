import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  version: 'Doorfolio versión {{version}}',
  data: {
    title: 'Tus datos',
    unsynced: 'Sin sincronizar',
    noUnsynced: 'Nada',
    importLeads: 'Importar clientes',
    export: 'Exportar datos',
  },
  account: {
    title: 'Cuenta',
    signedInAs: 'Sesión iniciada como {{email}}',
  },
  deletion: {
    action: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    message:
      'Tus páginas públicas dejan de verse de inmediato. Tus propiedades, fotos, clientes y visitas se borran en un plazo de 30 días. No se puede deshacer.',
    prompt: 'Escribe {{word}} para confirmar',
    done: 'Tu cuenta se está eliminando',
  },
};
