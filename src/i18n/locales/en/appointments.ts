export const appointments = {
  title: 'My appointments',
  tabs: {
    bookings: 'Bookings',
    requests: 'Requests',
    requestsWithCount: 'Requests ({{count}})',
  },
  sections: {
    past: 'Past and cancelled',
    pending: 'Waiting for an answer',
    closed: 'Earlier requests',
  },
  guest: {
    title: 'Your appointments, in one place',
    hint: 'Sign in to see, move and cancel your bookings and requests.',
  },
  empty: {
    bookingsTitle: 'No bookings yet',
    bookingsHint: 'Find a doctor or clinic and pick a free time.',
    requestsTitle: 'No requests yet',
    requestsHint:
      'Send a request from a profile, and the doctor proposes a time.',
    action: 'Find a doctor',
  },
  bookingStatuses: {
    confirmed: 'Confirmed',
    completed: 'Completed',
    cancelledByPatient: 'Cancelled by you',
    cancelledByProvider: 'Cancelled by the practice',
  },
  staffBookingStatuses: {
    cancelledByPatient: 'Cancelled by the patient',
  },
  requestStatuses: {
    pending: 'Pending',
    accepted: 'Accepted',
    declined: 'Declined',
    cancelled: 'Cancelled',
    expired: 'Expired',
  },
  reply: 'Reply: {{note}}',
  attendee: 'For {{name}}',
  cancellableUntil: 'You can cancel until {{time}}.',
  notCancellable: 'Less than 2 hours remain. To cancel, please call.',
  actions: {
    reschedule: 'Reschedule',
    bookAgain: 'Book again',
    requestAgain: 'Request again',
  },
  cancel: {
    booking: {
      action: 'Cancel booking',
      title: 'Cancel this booking?',
      done: 'Booking cancelled',
    },
    request: {
      action: 'Cancel request',
      title: 'Cancel this request?',
      done: 'Request cancelled',
    },
    keep: 'Keep it',
    confirm: 'Yes, cancel',
    tooLateTitle: 'It’s too close to the time',
  },
  earlierSlot: {
    toggle: 'Tell me if an earlier time opens',
    toggleHint: 'At most one notification a day',
    offer: 'An earlier time is free',
    move: 'Move to this time',
  },
  detail: {
    bookingTitle: 'Booking',
    requestTitle: 'Request',
    patient: 'Patient',
    phone: 'Your phone',
    note: 'Your note',
    reason: 'Reason',
    preferred: 'The time you asked for',
    proposed: 'The proposed time',
    pending:
      'You’ll be notified when they answer. Without an answer, this expires {{time}}.',
    expired: 'No answer came within 7 days. Send it again, or call.',
  },
} as const;
