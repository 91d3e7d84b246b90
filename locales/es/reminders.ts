import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Recordatorios',
  visitTitle: 'Próxima visita: {{time}}',
  followUpTitle: 'Haz seguimiento a {{name}}',
  followUpBody: 'Planeaste ponerte en contacto hoy.',
  switchLabel: 'Visitas y seguimientos',
  switchDescription: 'Una hora antes de la visita y en la mañana del seguimiento.',
  permissionDenied:
    'Las notificaciones de Doorfolio están desactivadas. Actívalas en los ajustes del teléfono para recibir recordatorios.',
};
