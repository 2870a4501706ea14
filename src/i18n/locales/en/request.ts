export const request = {
  title: 'Request appointment',
  intro:
    'Say when suits you. They’ll reply with a time within 7 days, or the request expires.',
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
