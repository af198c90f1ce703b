export const profile = {
  myPage: 'My page',
  groups: {
    travel: 'Places and trips',
    activity: 'My activity',
    account: 'Account',
  },
  blocked: {
    title: 'Blocked people',
    unblock: 'Unblock',
    unblockTitle: 'Unblock {{name}}?',
    unblockMessage:
      "You'll see each other's pages and posts, and can exchange messages again.",
    empty: "You haven't blocked anyone",
    emptyMessage: 'You can block someone from the menu on their page or post.',
  },
  sessions: {
    title: 'Signed-in devices',
    current: 'This phone',
    unknownDevice: 'Unknown device',
    lastActive: 'Last active: {{time}}',
    signedIn: 'Signed in {{date}}',
    end: 'End session',
    endTitle: 'Sign out on this device?',
    endOthers: 'Sign out on all other devices',
    endOthersTitle: 'Sign out on all other devices?',
    endMessage: 'Signing in there again will take a new code.',
    hint: "If you don't recognise a device, end its session.",
    noOthers: "You aren't signed in anywhere else.",
  },
  credits: {
    title: 'Credits',
    openStreetMap: '© OpenStreetMap contributors, ODbL',
    geoNames: 'World cities, CC BY 4.0',
    others:
      'Borders: Natural Earth. Language and country names: Unicode CLDR. Fonts: Inter and Noto Sans (SIL OFL). Icons: Ionicons, Maki and Temaki.',
  },
  settings: {
    title: 'Settings',
    general: 'General',
    privacy: 'Privacy',
    language: 'Language',
    theme: 'Appearance',
    themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
    currency: 'Currency',
    support: 'Support',
    copySupportDetails: 'Copy details for support',
    units: 'Units',
    unitSystems: { metric: 'Kilometres', imperial: 'Miles' },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    unsent_one:
      "{{count}} item hasn't been sent yet. It will be lost if you sign out now.",
    unsent_other:
      "{{count}} items haven't been sent yet. They will be lost if you sign out now.",
    message: 'You can come back any time with a new code.',
  },
};
