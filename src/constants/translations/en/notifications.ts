export const notifications = {
  channelName: 'Reminders',
  refreshTitle: 'Mustahaq',
  refreshBody: 'Open Mustahaq to keep your reminders on',
  document: {
    today: 'Expires today, {{date}}.',
    inDays_one: 'Expires tomorrow, {{date}}.',
    inDays_other: 'Expires in {{count}} days, on {{date}}.',
  },
  salary: {
    today: 'Your salary is due today, {{date}}.',
    inDays_one: 'Your salary is due tomorrow, {{date}}.',
    inDays_other: 'Your salary is due in {{count}} days, on {{date}}.',
  },
  custom: {
    today: 'Due today, {{date}}.',
    inDays_one: 'Due tomorrow, {{date}}.',
    inDays_other: 'Due in {{count}} days, on {{date}}.',
  },
} as const;
