export const admin = {
  title: 'Moderation',
  waitingTotal: 'Waiting for review',
  waitingCount_one: '{{count}} item is waiting',
  waitingCount_other: '{{count}} items are waiting',
  nothingWaiting: 'Nothing is waiting',
  queuesTitle: 'Queues',
  toolsTitle: 'Tools',
  queues: {
    reports: 'Reports',
  },
  targets: {
    post: 'Post',
    place: 'Place',
    listing: 'Listing',
    user: 'Account',
  },
  reports: {
    count_one: '{{count}} report',
    count_other: '{{count}} reports',
    hidden: 'Hidden',
    missing: 'This item no longer exists.',
    showOnMap: 'Show on map',
    firstReported: 'First report: {{time}}',
    note: 'Note for the audit log (optional)',
    empty: 'No open reports',
    emptyMessage: 'Anything that people report will appear here.',
    restore: {
      action: 'Restore',
      title: 'Restore this item?',
      message:
        'Its reports will be closed, and everyone will be able to see it.',
      done: 'Restored',
    },
    remove: {
      action: 'Remove',
      title: 'Remove this item?',
      message:
        "It will be removed for everyone, and its author will be told. This can't be undone.",
      done: 'Removed',
    },
  },
  audit: {
    title: 'Audit log',
    description: 'Every staff decision, with its author and time',
    empty: 'No decisions yet',
    noActor: 'System',
    otherAction: 'changed',
    otherTarget: 'Item',
    actions: {
      restore: 'restored',
      remove: 'removed',
      grantStaff: 'staff role granted',
      revokeStaff: 'staff role revoked',
    },
  },
};
