import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offlineBanner: 'Sin conexión – se enviará luego',
  pending: 'Pendiente de envío',
  refused: 'Sin sincronizar',
  refusedCount_one: '{{count}} cambio sin sincronizar',
  refusedCount_other: '{{count}} cambios sin sincronizar',
  errors: {
    offline: 'No tienes conexión. Conéctate a internet e inténtalo de nuevo.',
    noResponse: 'No se pudo conectar con Doorfolio. Revisa tu conexión e inténtalo de nuevo.',
    unexpectedResponse: 'Doorfolio no está disponible ahora. Inténtalo de nuevo en un momento.',
    unknown: 'Algo salió mal. Inténtalo de nuevo.',
  },
  limits: {
    properties_one: 'Tu plan permite {{count}} propiedad.',
    properties_other: 'Tu plan permite {{count}} propiedades.',
    photos_one: 'Tu plan permite {{count}} foto por propiedad.',
    photos_other: 'Tu plan permite {{count}} fotos por propiedad.',
    activation_one:
      'Tu plan permite {{count}} propiedad. Elimina algunas o mejora tu plan para activar esta.',
    activation_other:
      'Tu plan permite {{count}} propiedades. Elimina algunas o mejora tu plan para activar esta.',
  },
  recordType: {
    agent: 'perfil',
    property: 'propiedad',
    lead: 'cliente',
    visit: 'visita',
    enquiry: 'consulta',
    shortlist: 'selección',
  },
  changeKind: {
    create: 'Creación de {{recordType}}',
    update: 'Edición de {{recordType}}',
    delete: 'Eliminación de {{recordType}}',
  },
  list: {
    help: 'Estos cambios solo están guardados en este teléfono.',
    blocked: 'En espera de un cambio anterior',
    emptyTitle: 'Todo está sincronizado',
    emptyMessage: 'Todos tus cambios están guardados en tu cuenta.',
  },
  discardDialog: {
    title: '¿Descartar este cambio?',
    create: 'Lo que agregaste solo existe en este teléfono y se eliminará.',
    update: 'Se perderá lo que cambiaste en esta edición.',
    delete: 'Se deshará la eliminación.',
  },
};
