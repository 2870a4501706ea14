export const clinic = {
  team: {
    title: 'Team',
    professionals: 'Professionals',
    noProfessionals:
      'Add the people who work here. Each has their own calendar and appears on the clinic’s profile.',
    noAccount: 'No account',
    invite: 'Invite a professional',
    inviteHint: 'They already have a profile in Vizita',
    create: 'Add without an account',
    createHint: 'You run their profile and calendar',
    invitations: 'Waiting for an answer',
    invitationKinds: {
      link: 'Invited to join',
      manager: 'Invited as a manager',
      ownership: 'Handover of {{name}}',
    },
  },
  revoke: {
    label: 'Withdraw the invitation to {{name}}',
    title: 'Withdraw the invitation?',
    message: '{{name}} will no longer be able to accept it.',
    confirm: 'Withdraw',
    done: 'Invitation withdrawn',
  },
  managers: {
    title: 'Managers',
    you: '{{name}} (you)',
    invite: 'Invite a manager',
    inviteHint: 'Everyone signs in with their own account',
    inviteMessage:
      'A manager sees the clinic’s appointments and patients’ details, and can edit its profile, schedules and team.',
    remove: {
      label: 'Remove {{name}}',
      title: 'Remove this manager?',
      message:
        '{{name}} loses access to the clinic and its appointments at once.',
      confirm: 'Remove',
      done: 'Manager removed',
    },
    leave: {
      label: 'Leave the clinic',
      title: 'Leave the clinic?',
      message:
        'You lose access to the clinic and its appointments. Only another manager can invite you back.',
      confirm: 'Leave',
      done: 'You have left the clinic',
    },
  },
  invite: {
    title: 'Invite a professional',
    search: 'Name, specialty or city',
    emptyTitle: 'Nobody by that name',
    emptyHint: 'If they aren’t in Vizita yet, you can create their profile.',
    invited: 'Invited',
    inTeam: 'In your team',
    confirmTitle: 'Invite {{name}}?',
    confirmMessage:
      'Once they accept, they appear on the clinic’s profile, and you can handle their new appointments and edit their schedule.',
    confirm: 'Invite',
    noOwner:
      'Nobody manages this profile yet, so it can’t accept an invitation.',
    email: 'Email address',
    emailHint: 'They can sign up with this address if they have no account.',
    send: 'Send invitation',
    sent: 'Invitation sent',
  },
  professional: {
    title: 'Professional',
    notInTeam: 'No longer in your team',
    viewProfile: 'Public profile',
    viewProfileHint: 'Only they can edit it',
    editProfile: 'Profile and review',
    editProfileHint: 'Details, services and photo',
    schedule: 'Schedule',
    scheduleHint: 'Working hours and time off',
    handOver: 'Hand over the profile',
    handOverHint: 'Invite them to run it themselves',
    handOverMessage:
      'Whoever accepts owns the profile of {{name}} and sees its appointments. It stays linked to the clinic.',
    remove: 'Remove from the clinic',
  },
  unlink: {
    linked: {
      title: 'Remove from the clinic?',
      message:
        '{{name}} keeps their profile. Appointments that were made under the clinic stay in your Inbox.',
      confirm: 'Remove',
      done: 'Removed from the clinic',
    },
    withoutOwner: {
      title: 'Remove and hide this profile?',
      message:
        '{{name}} has no account, so the profile is hidden and its future appointments are cancelled. Patients who booked online are told; call the others first.',
      confirm: 'Remove',
      done: 'Removed from the clinic',
    },
    own: {
      title: 'Leave the clinic?',
      message:
        '{{name}} can no longer edit your schedule or see new appointments. It keeps those that were made while you were linked.',
      confirm: 'Leave',
      done: 'You have left the clinic',
    },
  },
  link: {
    title: 'Your clinic',
    leave: 'Leave the clinic',
    description: 'Sees your appointments and can edit your schedule',
  },
  invitations: {
    title: 'Invitations',
    waiting_one: '{{count}} invitation is waiting for your answer',
    waiting_other: '{{count}} invitations are waiting for your answer',
    emptyTitle: 'No open invitations',
    emptyHint:
      'When a clinic invites you to join it or to manage it, the invitation shows up here.',
    unreviewed:
      'Vizita has not verified this clinic yet. Accept only if you know it.',
    accept: 'Accept',
    decline: 'Decline',
    declineTitle: 'Decline the invitation?',
    declineMessage: 'You can’t accept it later unless it is sent again.',
    declined: 'Invitation declined',
    link: {
      summary: 'Invites {{name}} to join the clinic.',
      termsTitle: 'What the clinic will see and do',
      appointments:
        'It sees and handles appointments made from now on, with patients’ names, phones and notes.',
      editing:
        'It can edit your hours and time off, and your profiles link to each other.',
      privacy:
        'Either of you can end the link. The clinic keeps the appointments made while it lasted.',
      accepted: 'You have joined the clinic',
    },
    manager: {
      summary: 'Invites you to manage the clinic.',
      termsTitle: 'As a manager',
      appointments: 'You see and handle the clinic’s requests and bookings.',
      editing: 'You can edit its profile, schedules and team.',
      privacy:
        'Other managers see your name and email, never your own appointments elsewhere.',
      accepted: 'The clinic was added to your account',
    },
    handover: {
      summary:
        'Has created the profile {{name}} for you and invites you to take it over.',
      termsTitle: 'What the clinic will see and do',
      appointments:
        'It keeps seeing and handling your appointments, with patients’ names, phones and notes.',
      editing:
        'It can edit your hours and time off. Only you can edit the profile.',
      privacy:
        'Either of you can end the link. The clinic keeps the appointments made while it lasted.',
      accepted: 'The profile was added to your account',
    },
    listing: {
      summary:
        'This listing names your email address as its owner. Is it yours?',
      termsTitle: 'As its owner',
      appointments: 'You can take requests and bookings from patients.',
      editing: 'You can edit its details, services and hours.',
      privacy: 'Your patient profile stays separate and private.',
      accepted: 'The profile was added to your account',
    },
  },
} as const;
