export const account = {
  guest: {
    title: 'Welcome to Vizita',
    hint: 'Sign in to book and manage your appointments.',
  },
  profiles: {
    title: 'Your profiles',
    hint: 'Tip: press and hold the Account tab to switch from anywhere.',
    switched: 'Switched to {{name}}',
    requests_one: '{{count}} request',
    requests_other: '{{count}} requests',
  },
  menu: {
    listing: 'Public profile',
    listingHint: 'Details, services and photo',
    team: 'Team',
    teamHint: 'Professionals and managers',
    saved: 'Saved doctors',
    savedHint: 'Available without internet',
    addProfessional: 'Add professional profile',
    addProfessionalHint: 'Let patients find you',
    addClinic: 'Add clinic profile',
    addClinicHint: 'Manage a clinic and its doctors',
    addProfileReason: 'to list your practice on Vizita',
    settingsHint: 'Language, notifications, privacy',
  },
  settings: {
    title: 'Settings',
    account: 'Account',
    language: 'Language',
    languageNotSaved:
      'We couldn’t save this, so emails stay in your previous language.',
    notifications: 'Notifications',
    privacy: 'Privacy',
    about: 'Help and information',
    emergencyHint: '112, ambulance, police, fire',
    nameSaved: 'Name saved',
  },
  reminders: {
    title: 'Appointment reminders',
    hint: 'You’re always told about changes and cancellations',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    setHint: 'You sign in with an email code now',
    current: 'Current password',
    notice: 'Saving signs you out on your other devices.',
    forgotHint: 'Forgot it? Sign out and choose “Forgot password?”.',
    saved: 'Password saved',
  },
  history: {
    title: 'Clear history',
    hint: 'Searches and opened profiles on this phone',
    question: 'Clear your history?',
    message:
      'Recent searches, saved results and opened profiles are removed from this phone. Saved doctors and appointments stay.',
    done: 'History cleared',
  },
  export: {
    title: 'Export my data',
    hint: 'A copy of everything we store about you',
    shareTitle: 'My Vizita data',
  },
  privacyNotice: 'Privacy notice',
  deletionPage: 'How account deletion works',
  credits: {
    title: 'Data credits',
    openStreetMap: '© OpenStreetMap contributors',
    openStreetMapUse: 'Borders and map data · ODbL 1.0',
    placesUse: 'Town and village positions · CC BY 4.0',
    naturalEarthUse: 'Roads, railways and rivers · Public domain',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message:
      'Your appointments stay booked. Searches, saved doctors and reminders are removed from this phone.',
  },
  deletion: {
    title: 'Delete account',
    question: 'Delete your account?',
    message: 'This can’t be undone.',
    data: 'Your name, email, phone and notes are erased.',
    appointments:
      'Your future appointments and requests are cancelled, and the doctors are told.',
    profiles:
      'Profiles that only you manage are hidden, and their patients’ appointments are cancelled.',
    confirm: 'Delete',
    done: 'Your account was deleted',
  },
} as const;
