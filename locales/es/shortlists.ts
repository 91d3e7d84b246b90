import type { shortlists as english } from '../en/shortlists';

export const shortlists: typeof english = {
  title: 'Selecciones',
  create: 'Enviar selección',
  propertyCount_one: '{{count}} propiedad',
  propertyCount_other: '{{count}} propiedades',
  answers: {
    interested: 'Le interesa',
    not_interested: 'No le interesa',
    unanswered: 'Sin respuesta',
  },
  hiddenProperty: 'Ya no se muestra',
  scheduleVisit: 'Agendar visita: {{title}}',
  resend: 'Reenviar',
  message: '¡Hola! Esto es lo que elegí para ti. Abre el enlace y marca lo que te guste.',
  revocation: {
    action: 'Revocar',
    title: '¿Revocar este enlace?',
    message: 'El enlace deja de funcionar para siempre. Las respuestas ya recibidas siguen aquí.',
    offlineWarning:
      'No tienes conexión. El enlace sigue funcionando hasta que este cambio se sincronice.',
    status: 'Revocada',
  },
  form: {
    title: 'Nueva selección',
    searchPlaceholder: 'Buscar propiedades',
    groups: { matches: 'Compatibles', others: 'Otras propiedades' },
    noSelection: 'Elige al menos una propiedad',
    selection_one: '{{count}} propiedad para {{name}}',
    selection_other: '{{count}} propiedades para {{name}}',
    sendByWhatsApp: 'Enviar por WhatsApp',
    shareLink: 'Compartir enlace',
    offline: 'No tienes conexión. La necesitas para crear el enlace.',
    emptyTitle: 'No hay propiedades activas',
    emptyMessage: 'Publica o activa una propiedad para enviarla en una selección.',
  },
};
