export const auth = {
  signIn: {
    title: 'Everything around you',
    subtitle: 'Places, routes and people nearby, in your language.',
    channel: { email: 'E-mail', phone: 'Phone' },
    label: { email: 'E-mail address', phone: 'Phone number' },
    placeholder: { email: 'name@example.com', phone: '+995 555 12 34 56' },
    submit: 'Get a code',
    examplePlace: 'Wave Cafe',
    footnote: 'Free for everyone. No password needed.',
    sessionExpired:
      'Your session has ended. Sign in to continue where you left off.',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'We sent 6 digits to {{address}}. They work for 10 minutes.',
    label: 'Sign-in code',
    resend: 'Send a new code',
    resendIn: 'New code in {{duration}}',
    resent: 'A new code is on its way',
  },
  signUp: {
    title: 'Make it yours',
    username: 'Username',
    usernameHint: '3 to 30 characters: a–z, 0–9 and hyphen',
    usernameChecking: 'Checking…',
    usernameAvailable: 'Your page: {{address}}',
    displayName: 'Name (optional)',
    language: 'Language',
    consents: 'Your choice',
    submit: 'Open the map',
  },
  consents: {
    location: {
      title: 'Location',
      description: 'Only while the app is open and during a trip',
    },
    analytics: {
      title: 'Visit statistics',
      description: 'Count my visits, unnamed, in business statistics',
    },
    marketing: {
      title: 'Business news',
      description: 'Notify me about news from businesses I follow',
    },
  },
  errors: {
    invalid_email: 'Enter an address like name@example.com',
    invalid_phone: 'Enter the number with its country code, starting with +',
    channel_unavailable: "Sign-in by phone isn't available. Use your e-mail.",
    delivery_failed: "We couldn't send the code. Try again in a minute.",
    code_incorrect: "That code isn't right. Check it and try again.",
    code_expired: 'This code no longer works. Ask for a new one.',
    username_taken: 'This username is taken',
    account_exists: 'You already have an account. Try again to open it.',
  },
};
