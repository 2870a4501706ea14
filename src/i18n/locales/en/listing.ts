export const listing = {
  title: 'Public profile',
  managedTitle: 'Professional’s profile',
  edit: 'Edit profile',
  preview: {
    open: 'Preview',
    title: 'Preview',
    published: 'This is how patients see the profile.',
    unpublished:
      'This is how patients will see the profile once it is published.',
  },
  status: {
    inReview: {
      title: 'We’re checking the profile',
      hint: 'It appears in search once it is approved. We’ll let you know by email.',
    },
    published: {
      title: 'Visible to patients',
      hint: 'Patients can find this profile in search and on the map.',
    },
    rejected: {
      title: 'Not approved yet',
      hint: 'Edit the profile and send it for review again.',
    },
    hidden: {
      title: 'Hidden from patients',
      hint: 'It isn’t in search and takes no appointments. Only Vizita’s administrator can publish it again.',
    },
    reason: 'Reason',
    changesRejected: 'The last changes weren’t approved',
  },
  pending: {
    title: 'Changes in review',
    approved: 'Shown until then: {{value}}',
    noTitle: 'None',
  },
  nextSteps: {
    title: 'Next steps',
    hours: {
      title: 'Set working hours',
      hint: 'Show patients when you’re open',
    },
    appointments: {
      title: 'Take appointments',
      hint: 'Turn on bookings or requests',
    },
    pin: {
      title: 'Set the exact location',
      hint: 'So directions lead to the door',
    },
    services: {
      title: 'Add services',
      hint: 'With their length and price',
    },
    photo: {
      title: 'Add a photo',
      hint: 'Help patients recognise you',
    },
  },
  editor: {
    titles: {
      professional: 'New professional profile',
      clinic: 'New clinic profile',
      createForClinic: 'Add a professional',
      edit: 'Edit profile',
    },
    progress: 'Step {{current}} of {{total}}',
    submit: 'Send for review',
    unsaved: 'Your changes aren’t saved yet',
    saved: 'Profile saved',
  },
  steps: {
    identity: {
      title: 'Name and specialties',
      hint: 'This is what patients search for.',
    },
    about: {
      title: 'Photo and introduction',
      hint: 'Help patients know what to expect.',
    },
    services: {
      title: 'Services',
      hint: 'Patients pick one when they book, and it sets the length of the visit.',
    },
    contact: {
      title: 'Phone and address',
      hint: 'Both are shown on the public profile.',
    },
    pin: {
      title: 'Location on the map',
      hint: 'Directions and “Near me” use this pin.',
    },
    summary: {
      title: 'Check and send',
      hint: 'We verify every profile before patients can see it. Tap a section to change it.',
    },
  },
  fields: {
    name: {
      professional: 'Full name',
      clinic: 'Clinic name',
    },
    namePlaceholder: {
      professional: 'e.g. Dr. Arta Krasniqi',
      clinic: 'e.g. Poliklinika Dardania',
    },
    title: {
      professional: 'Title',
      clinic: 'Type of clinic',
    },
    titlePlaceholder: {
      professional: 'e.g. Specialist',
      clinic: 'e.g. Dental practice',
    },
    specialties: 'Specialties',
    addSpecialty: 'Add specialty',
    remove: 'Remove {{name}}',
    licenceNumber: 'Licence number',
    licenceHint: 'Used to verify the profile. Patients never see it.',
    reviewedNotice:
      'A new name, title or specialty is reviewed first. Until then, patients see the current ones.',
    description: 'Introduction',
    descriptionPlaceholder: 'Experience, education and what you treat',
    languages: 'Languages spoken',
    phone: 'Phone',
    phoneHint: 'A Kosovo mobile or landline number.',
    city: 'City',
    address: 'Address',
    addressPlaceholder: 'Street and number',
    addressHint: 'Add the floor or a nearby landmark if it helps.',
    relocationNotice:
      'If the address changes, we notify patients who have an appointment.',
  },
  photo: {
    title: 'Photo',
    hint: {
      professional: 'A clear portrait works best.',
      clinic: 'The entrance or the logo works best.',
    },
    library: 'Choose photo',
    camera: 'Take photo',
    remove: 'Remove photo',
    denied: 'Vizita has no access to your photos or camera.',
    pickFailed: 'That photo couldn’t be opened. Try another one.',
    uploadFailed: 'The profile was sent without its photo. {{reason}}',
  },
  services: {
    emptyTitle: 'No services yet',
    emptyHint: 'Add them now, or continue and add them later.',
    add: 'Add service',
    heading: 'Service {{number}}',
    name: 'Service name',
    namePlaceholder: 'Name, e.g. Check-up',
    duration: 'Duration',
    price: 'Price (€)',
    pricePlaceholder: 'Optional',
    removeTitle: 'Remove “{{name}}”?',
    removeMessage: 'Existing bookings stay as they are.',
    remove: 'Remove',
  },
  pin: {
    searching: 'Looking up the address…',
    notFound: 'We couldn’t find this address. Place the pin yourself.',
    required: 'Place the pin to continue.',
  },
  summary: {
    licence: 'Licence {{licenceNumber}}',
    noLicence: 'No licence number',
    noPhoto: 'No photo',
    services_one: '{{count}} service',
    services_other: '{{count}} services',
    exactPin: 'Exact location',
    approximatePin: 'Approximate location',
  },
} as const;
