export const widgets = {
  shortKind: {
    contest: 'Contest',
    abatement: 'Abatement',
    certification: 'Certification',
    answer: 'Answer',
    informal_conference: 'Conference',
    hearing: 'Hearing',
  },
  estimatedContest: 'Earliest deadline',
  possiblyClosed: 'May be closed',
  summary: {
    dated: '{{kind}} {{date}}',
    today: '{{kind}} today',
    overdue: '{{kind}} overdue',
  },
  message: {
    nothingDue: { ringText: '✓', headline: 'Nothing due', detail: 'No open deadlines' },
    unreadable: { ringText: '!', headline: 'Check records', detail: "Some couldn't be read" },
    free: { ringText: 'Pro', headline: 'See your deadlines', detail: 'Open CiteClock to get Pro' },
    ended: { ringText: '?', headline: 'Open CiteClock', detail: 'Tap to update your dates' },
  },
  screen: {
    title: 'Widgets',
    heading: 'Your next date, at a glance',
    introduction: 'The countdown keeps going when CiteClock is closed.',
    placement: { home: 'Home Screen', lock: 'Lock Screen' },
    previewLabel: 'Widget preview. {{content}}',
    previewTime: '9:41',
    caption: 'A preview from your own records',
    pro: {
      title: 'Widgets are part of Pro',
      message: 'Without Pro, a widget shows no dates.',
      action: 'Get widgets with Pro',
    },
    stepsTitle: 'How to add one',
    steps: {
      iosHome: [
        'Touch and hold an empty spot on your Home Screen.',
        'Tap Edit, then Add Widget. On older iPhones, tap +.',
        'Search for CiteClock, pick a size and tap Add Widget.',
      ],
      iosLock: [
        'Touch and hold your Lock Screen, then tap Customize.',
        'Tap the widget area, or the date above the clock.',
        'Choose CiteClock, pick a widget and tap Done.',
      ],
      android: [
        'Touch and hold an empty spot on your home screen.',
        'Tap Widgets and find CiteClock.',
        'Drag the widget into place. Touch and hold it to resize it.',
      ],
    },
    privacy: {
      title: 'Only dates are shown',
      message:
        'No site, standard or penalty. The dates show even with the app lock on, and a tap still asks you to unlock.',
    },
    androidLock: {
      title: 'Lock screen',
      message:
        "Some phones with Android 16 or later can also show it there. Look for Widgets in your phone's lock screen settings.",
    },
  },
} as const;
