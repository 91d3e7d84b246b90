export const reminders = {
  title: 'Reminders',
  visitTitle: 'Visit at {{time}}',
  followUpTitle: 'Follow up with {{name}}',
  followUpBody: 'You planned to get in touch today.',
  switchLabel: 'Visits and follow-ups',
  switchDescription: 'An hour before a visit, and on the morning of a follow-up.',
  permissionDenied:
    "Notifications are off for Doorfolio. Allow them in your phone's settings to get reminders.",
};
