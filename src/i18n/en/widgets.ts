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
  summary: {
    upcoming: '{{kind}} {{date}}',
    today: '{{kind}} today',
    past: '{{kind}} overdue',
    possiblyClosed: 'Contest may be closed',
  },
  message: {
    nothingDue: { ringText: '✓', headline: 'Nothing due', detail: 'No open deadlines' },
    unreadable: { ringText: '!', headline: 'Check your records', detail: "Some couldn't be read" },
    free: { ringText: 'Pro', headline: 'See your deadlines', detail: 'Open CiteClock to get Pro' },
    ended: { ringText: '?', headline: 'Open CiteClock', detail: 'Tap to update your dates' },
  },
} as const;
