export const communities = {
  title: 'Communities',
  kinds: { group: 'Group', club: 'Club', organisation: 'Organisation' },
  joinModes: { open: 'Open', request: 'By request' },
  memberships: { admin: 'Admin', member: 'Member', requested: 'Requested' },
  memberCount_one: '{{number}} member',
  memberCount_other: '{{number}} members',
  list: {
    tabs: { discover: 'Discover', own: 'Mine' },
    kinds: {
      all: 'All',
      group: 'Groups',
      club: 'Clubs',
      organisation: 'Organisations',
    },
    search: 'Search communities',
    create: 'Start a community',
    browse: 'Find a community',
    empty: 'No communities yet',
    noMatches: 'Nothing found',
    emptyMessage: 'Start one, and invite people with a link.',
    noOwn: "You haven't joined any yet",
    noOwnMessage:
      'Walks, clubs and neighbours: find people who like what you like.',
  },
  editor: {
    createTitle: 'New community',
    editTitle: 'Edit community',
    create: 'Create',
    name: 'Name',
    description: 'Description',
    descriptionHint: 'Everyone can see the name, description and cover.',
    cover: 'Cover',
    kind: 'Type',
    approval: 'Approve new members',
    hints: {
      open: 'Off: anyone can join and read the posts.',
      opened:
        'Off: anyone can join. Earlier posts stay visible to members only.',
      request: 'People ask to join. Only members see the posts.',
    },
  },
  membership: {
    join: 'Join',
    request: 'Ask to join',
    withdraw: 'Withdraw request',
    lockedTitle: 'For members only',
    lockedMessage:
      'You can see the posts and members once an admin approves you.',
    requestedTitle: 'Request sent',
    requestedMessage: "We'll let you know when an admin answers.",
  },
  feed: {
    title: 'Posts',
    write: 'Write a post',
    empty: 'No posts yet',
    emptyMemberMessage: 'Say hello, or plan the first meeting.',
    emptyVisitorMessage: 'Join to start the conversation.',
  },
  composer: {
    audience: {
      open: 'Everyone can see this post',
      request: 'Only members can see this post',
    },
    remove: 'Post on my own page instead',
  },
  invite: {
    title: 'Invite people',
    message: 'Join {{name}} on Okolo',
    received: 'Invitation',
    revoked: 'The invite link no longer works',
    createTitle: 'Create a new invite link?',
    createMessage: 'Any member can share it. Revoked links stay invalid.',
    create: 'Create link',
    invalidTitle: 'This link no longer works',
    invalidMessage:
      'Ask a member for a new one, or look for the community by name.',
  },
  menu: {
    title: 'Community menu',
    revoke: 'Revoke invite link',
    leave: 'Leave community',
    delete: 'Delete community',
  },
  confirm: {
    leave: {
      title: 'Leave {{name}}?',
      message: 'Your posts stay in the community.',
      action: 'Leave',
    },
    delete: {
      title: 'Delete {{name}}?',
      message:
        "Its posts and courses will be deleted for everyone. This can't be undone.",
      action: 'Delete',
    },
    deleteLast: {
      title: 'Leave and delete {{name}}?',
      message:
        "You're the only member, so the community will be deleted with its posts and courses.",
      action: 'Delete',
    },
    revoke: {
      title: 'Revoke the invite link?',
      message:
        'The link and its QR code will stop working. You can create a new one at any time.',
      action: 'Revoke',
    },
    promote: {
      message:
        'Admins can edit or delete the community, approve requests, and remove members and other admins.',
      action: 'Make admin',
    },
    demote: {
      message: 'Will stay in the community as a member.',
      action: 'Remove admin rights',
    },
    remove: {
      message: "Will need an admin's approval to come back. Their posts stay.",
      action: 'Remove from community',
    },
  },
  members: {
    title: 'Members',
    search: 'Search members',
    manage: 'Manage {{name}}',
    noMatches: 'Nobody found',
    noMatchesMessage: 'Try another name or username.',
  },
  handOver: {
    title: 'Choose a new admin',
    message: "You're the only admin. Choose who takes over before you leave.",
    confirmTitle: 'Hand over to {{name}} and leave?',
    confirm: 'Hand over and leave',
  },
  requests: {
    title: 'Requests to join',
    count_one: '{{number}} request to join',
    count_other: '{{number}} requests to join',
    invited: 'by invite link',
    approve: 'Approve',
    decline: 'Decline',
    declineMessage: "We'll tell them that the request was declined.",
    empty: 'No requests waiting',
    emptyMessage: "We'll let you know when someone asks to join.",
  },
  errors: {
    members_only: 'This is for members of the community only.',
    last_admin: 'Make someone else an admin first.',
    invite_revoked: 'This invite link no longer works. Ask for a new one.',
  },
};
