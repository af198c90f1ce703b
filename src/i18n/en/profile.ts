export const profile = {
  points: 'Your points',
  pointsHint: '+5 each day you visit, +10 for a trip of 1 km or more',
  settings: {
    title: 'Settings',
    general: 'General',
    privacy: 'Privacy',
    language: 'Language',
    theme: 'Appearance',
    themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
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
