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
  denied: {
    title: 'Reminders are off',
    message: "Notifications aren't allowed for CiteClock, so it can't remind you. Your countdowns still run.",
    openSettings: 'Open phone settings',
    allow: 'Allow notifications',
  },
  failed: {
    title: "Some reminders couldn't be set",
    message: 'Your records are saved. Until this clears, check your dates here.',
  },
  targetDeleted: 'That reminder was for a record that has been deleted.',
  targetUnreadable: "That reminder's record couldn't be opened. Check your paperwork.",
} as const;
