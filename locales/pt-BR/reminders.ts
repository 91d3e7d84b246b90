import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Lembretes',
  visitTitle: 'Próxima visita: {{time}}',
  followUpTitle: 'Dê um retorno a {{name}}',
  followUpBody: 'Você planejou entrar em contato hoje.',
  switchLabel: 'Visitas e retornos',
  switchDescription: 'Uma hora antes da visita e na manhã do retorno.',
  permissionDenied:
    'As notificações do Doorfolio estão desativadas. Ative-as nas configurações do celular para receber lembretes.',
};
