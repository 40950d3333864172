export const reminders = {
  channelName: 'Deadline reminders',
  notification: {
    title: '{{kind}}: {{date}}',
    today: 'Today',
    inDays_one: 'Tomorrow',
    inDays_other: 'In {{count}} days',
    itemCount: '{{count}} items',
    openForDetails: 'Open CiteClock for details',
    overflowTitle: 'Open CiteClock to keep your reminders',
    overflowBody: '{{title}}. More dates follow, and their reminders are set when you open the app.',
  },
} as const;
