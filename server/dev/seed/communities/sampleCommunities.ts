import type { CommunityInput } from '../../../src/features/communities/schemas';
import type { uploadIllustration } from '../illustrations';

export type Scene = Parameters<typeof uploadIllustration>[2];

export interface SampleCommunity extends Omit<CommunityInput, 'coverId'> {
  cover?: Scene;
  admin: string;
  members: string[];
  applicants?: string[];
  posts: {
    author: string;
    ageHours: number;
    text: string;
    photo?: Scene;
    pollOptions?: string[];
  }[];
}

export const SAMPLE_COMMUNITIES: SampleCommunity[] = [
  {
    name: 'Saturday Walks',
    description:
      'Easy walks around town and up the coast. We meet at Sun Square every Saturday at nine. Children and dogs are welcome.',
    kind: 'group',
    joinMode: 'open',
    cover: 'beach',
    admin: 'levan',
    members: ['nino', 'emma', 'mariam', 'davit', 'keti', 'oleg'],
    posts: [
      {
        author: 'mariam',
        ageHours: 80,
        text: 'We reached the pier just in time. Thank you all for waiting while I sketched!',
        photo: 'sunset',
      },
      {
        author: 'levan',
        ageHours: 52,
        text: 'Where shall we go this Saturday?',
        pollOptions: ['The lighthouse', 'Old Fortress', 'Along the river'],
      },
    ],
  },
  {
    name: 'Ridge Climbers',
    description:
      'Weekend climbs for people with some mountain experience. We keep the club small, so that everyone knows their rope partner.',
    kind: 'club',
    joinMode: 'request',
    cover: 'mountains',
    admin: 'levan',
    members: ['davit', 'oleg', 'mariam'],
    applicants: ['emma', 'daria'],
    posts: [
      {
        author: 'davit',
        ageHours: 30,
        text: 'The north ridge is dry again. The second anchor has a new bolt.',
        photo: 'mountains',
      },
      {
        author: 'levan',
        ageHours: 4,
        text: 'Sunday: we leave the bus station at 5:30. Bring a helmet and two litres of water.',
      },
    ],
  },
  {
    name: 'Georgian over Coffee',
    description: 'Conversation practice for newcomers, Tuesdays at Wave Cafe.',
    kind: 'club',
    joinMode: 'open',
    cover: 'coffee',
    admin: 'keti',
    members: ['daria', 'emma', 'oleg', 'giorgi'],
    posts: [
      {
        author: 'keti',
        ageHours: 60,
        text: 'This Tuesday: numbers, and how to bargain at the market.',
      },
    ],
  },
  {
    name: 'Чистый берег',
    description:
      'Волонтёры убирают пляж в первое воскресенье месяца. Перчатки и мешки выдаём.',
    kind: 'organisation',
    joinMode: 'open',
    admin: 'oleg',
    members: ['nino', 'daria'],
    posts: [],
  },
];
