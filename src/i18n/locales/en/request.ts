export const request = {
  title: 'Request appointment',
  intro:
    'The practice proposes a time. Without an answer, the request expires after 7 days.',
  when: 'When suits you?',
  fromDate: 'From',
  toDate: 'Until',
  partOfDay: 'Time of day',
  partsOfDay: {
    any: 'Any time',
    morning: 'Morning',
    afternoon: 'Afternoon',
  },
  reason: 'Reason for the visit',
  submit: 'Send request',
  sent: 'Request sent',
} as const;
