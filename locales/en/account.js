export default {
  more: {
    editProfile: 'Edit profile',
    version: 'Dangbeon {{version}}',
    sections: { work: 'Work', pay: 'Pay', settings: 'Settings', help: 'Help and privacy' },
    links: {
      find: 'Find Stores',
      applications: 'My applications',
      join: 'Join by invite',
      requests: 'Requests',
      records: 'My records',
      availability: 'My availability',
      pay: 'Expected Pay',
      payslips: 'Payslips',
      calculator: 'Calculator',
      notifications: 'Notification settings',
      language: 'Language',
      passkeys: 'Passkeys',
      devices: 'Signed-in devices',
      inquiry: 'One-to-one inquiry',
      support: 'Support desk',
      privacy: 'What we collect and why',
      deletion: 'Delete account',
    },
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your saved data and reminders are removed from this device. Your account stays.',
    unsentChecks_one:
      '{{count}} check has not been sent yet. It stays on this device and is sent when you sign in here again.',
    unsentChecks_other:
      '{{count}} checks have not been sent yet. They stay on this device and are sent when you sign in here again.',
  },
  profile: {
    title: 'Profile',
    nameHint: 'Shown to people you work with, and on payslips.',
    role: 'Role',
  },
  language: {
    device: 'Same as this device',
    en: 'English',
    ko: '한국어',
    hint: 'Notifications arrive in this language too.',
  },
  passkeys: {
    add: 'Add a passkey',
    added: 'Passkey added',
    notAdded: 'No passkey was added.',
    emptyTitle: 'Sign in without a code',
    intro:
      'A passkey signs you in with your fingerprint, face or screen lock. These never leave your device.',
    unsupported: 'This device or browser cannot create passkeys.',
    unnamed: 'Passkey',
    addedOn: 'Added {{date, date}}',
    lastUsed: 'Last used {{instant, dateTime}}',
    neverUsed: 'Not used yet',
    removeLabel: 'Remove {{name}}',
    removeTitle: 'Remove this passkey?',
    removeMessage: 'It will no longer sign you in. You can always sign in by e-mail.',
  },
  devices: {
    intro:
      'Sign out any device that you do not recognise. One unused for 60 days signs itself out.',
    current: 'This device',
    unnamed: 'Unknown device',
    display: 'QR display · {{storeName}}',
    signedInOn: 'Signed in {{date, date}}',
    lastUsed: 'Last used {{date, date}}',
    signOutLabel: 'Sign out {{name}}',
    signOutTitle: 'Sign out this device?',
    signOutMessage: '{{name}} is signed out at once.',
    signOutDisplayMessage: 'It stops showing codes, so staff can no longer check in with it.',
    signOutOthers: 'Sign out other devices',
    signOutOthersMessage: 'This device and any QR displays stay signed in.',
  },
  privacy: {
    intro:
      'Dangbeon keeps what it takes to record work and pay it. There are no ads, and nothing is sold.',
    optional: 'Optional',
    openSettings: 'Change permissions in Settings',
    sections: {
      stored: 'What we keep',
      permissions: 'Permissions',
      protection: 'How it is protected',
    },
    topics: {
      profile: {
        title: 'E-mail, name and birth date',
        body: 'Your e-mail signs you in. People you work with or apply to see your name. A birth date is optional: it is used for under-18 limits, payslips and benefit estimates.',
      },
      work: {
        title: 'Shifts, attendance and pay',
        body: 'Used to work out wages. Only the worker and that store’s owner see attendance and pay. Colleagues see published shifts.',
      },
      messages: {
        title: 'Messages and requests',
        body: 'Shown only to the people in that chat or request. Support staff see only inquiries.',
      },
      devices: {
        title: 'Devices',
        body: 'The model of each signed-in device and the public half of each passkey, so that you can recognise and remove them.',
      },
      location: {
        title: 'Location and Wi‑Fi',
        body: 'Confirms that you are at the store when you check in or out, and finds stores nearby. We keep your distance from the store, never your coordinates. With “Always”, your phone reminds you on arrival; nothing is recorded until you tap.',
      },
      camera: {
        title: 'Camera',
        body: 'Reads the store’s QR code without keeping the picture, and takes a photo for your profile or a chat when you ask.',
      },
      photos: {
        title: 'Photos',
        body: 'Only those that you choose, with their location data removed. Your profile photo appears only to the other side of a chat, a job or a request.',
      },
      notifications: {
        title: 'Notifications',
        body: 'Tell you about schedules, requests and messages. Without them, everything still reaches the bell.',
      },
      encryption: {
        title: 'Encrypted in transit',
        body: 'Everything between this app and the server travels over TLS.',
      },
      outside: {
        title: 'Outside services',
        body: 'A mail service delivers sign-in codes. Mapbox draws the map, so it learns which area is shown. Crash reports go to Sentry without personal data.',
      },
      retention: {
        title: 'Deleted when you ask',
        body: 'Personal data is erased 30 days after you ask, and leaves our backups 30 days after that.',
      },
    },
  },
  deletion: {
    intro:
      'If you ask today, your account is erased on {{date, date}}. Until then it works as usual, and you can cancel.',
    scheduled: 'Your account will be erased on {{date, date}}.',
    request: 'Request deletion',
    cancel: 'Keep my account',
    cancelled: 'Your account will be kept',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'It is erased on {{date, date}}. After that, it cannot be brought back.',
    topics: {
      erased: {
        title: 'What is erased',
        body: 'Your e-mail, name, birth date, photos, passkeys, messages, the reasons you wrote, calculations and inquiries.',
      },
      workerRecords: {
        title: 'What stays',
        body: 'Your hours and pay stay in each store’s records under “Former worker”. Any job you still have ends on that day.',
      },
      workerPreparation: {
        title: 'Before that day',
        body: 'Save your payslips: you may need them to claim wages or benefits. Your employers are told, so that they can save what the law has them keep.',
      },
      ownerRecords: {
        title: 'Your stores',
        body: 'They are hidden from search at once and closed on that day, which ends every job. Your staff are told, and keep their own records.',
      },
      ownerPreparation: {
        title: 'Before that day',
        body: 'Close payroll and export it. The law has you keep wage records for three years.',
      },
    },
    mail: {
      subject: 'Your Dangbeon account will be deleted',
      text: 'We received a request to delete your Dangbeon account. It will be erased on {{date, date}}.\n\nTo keep it, sign in before then, open More and tap “Keep my account”.',
    },
  },
  erasedName: { worker: 'Former worker', owner: 'Former owner' },
  crash: {
    title: 'This screen stopped working',
    message: 'Everything you saved is safe, including checks that are waiting to be sent.',
    goBack: 'Go back',
    restart: 'Restart the app',
  },
  notifications: {
    workerDeletionRequested: {
      title: '{{name}} is deleting their account',
      body: 'From {{date, date}} their records at {{storeName}} carry no name. Export what you must keep before then.',
    },
    workerDeletionCancelled: {
      title: '{{name}} is keeping their account',
      body: 'Their records at {{storeName}} stay as they are.',
    },
    ownerDeletionRequested: {
      title: '{{storeName}} is leaving Dangbeon',
      body: 'The store closes in the app on {{date, date}}. You keep your records and payslips.',
    },
    ownerDeletionCancelled: {
      title: '{{storeName}} is staying on Dangbeon',
      body: 'Keep checking in as usual.',
    },
  },
  errors: { tlsRequired: 'This server answers only over HTTPS.' },
};
