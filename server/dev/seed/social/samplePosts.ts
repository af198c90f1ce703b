import type { SceneName } from '../illustrations';

export interface SamplePost {
  author: string;
  ageHours: number;
  text: string;
  /** Metres east and north of the central square. */
  offsetM: [number, number];
  isPulse?: boolean;
  /** Tags the nearest place of this category, when the map has one. */
  placeCategory?: string;
  photos?: [scene: SceneName, variant: number][];
  hasClip?: boolean;
  /** Each option with the usernames of its voters. */
  poll?: Record<string, string[]>;
  likeCount: number;
  /** A reply answers the comment before it. */
  comments?: [author: string, text: string, isReply?: boolean][];
  reporters?: string[];
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 'davit',
    ageHours: 0.3,
    isPulse: true,
    offsetM: [120, 240],
    likeCount: 4,
    text: 'Dolphins off the pier right now, about ten of them. Hurry!',
  },
  {
    author: 'levan',
    ageHours: 0.6,
    offsetM: [300, -150],
    likeCount: 6,
    text: 'Pick a meeting point for our next hike.',
    poll: {
      'The lighthouse': ['mariam', 'davit', 'keti', 'oleg', 'emma'],
      'The central square': ['giorgi', 'tamar', 'daria'],
    },
    comments: [
      ['emma', 'Is it fine to join without hiking boots?'],
      ['levan', 'Trainers are enough. The path is dry all week.', true],
    ],
  },
  {
    author: 'mariam',
    ageHours: 1.5,
    offsetM: [250, 300],
    likeCount: 9,
    photos: [
      ['street', 0],
      ['cat', 0],
      ['market', 0],
    ],
    text: 'A morning in the old quarter: five balconies, one supervisor, and the first tangerines.',
    comments: [
      ['nino', 'The yellow house is my grandmother’s! She will be so pleased.'],
      ['mariam', 'Then the print is hers. I’ll bring it on Friday.', true],
      ['daria', 'Какие цвета! Можно заказать открытки?'],
      ['keti', 'That cat attends all my lessons and has yet to pay.'],
    ],
  },
  {
    author: 'giorgi',
    ageHours: 3,
    offsetM: [0, 0],
    placeCategory: 'cafe',
    likeCount: 7,
    photos: [['coffee', 0]],
    text: 'This week’s roast is from Ethiopia and tastes of apricot. Come and try it.',
    comments: [['nino', 'Save me the corner table.']],
  },
  {
    author: 'oleg',
    ageHours: 4,
    isPulse: true,
    offsetM: [-560, -420],
    likeCount: 2,
    text: 'Велодорожку на набережной засыпало галькой после шторма. Объезжайте через парк.',
  },
  {
    author: 'emma',
    ageHours: 6,
    offsetM: [-650, 50],
    placeCategory: 'beach',
    likeCount: 8,
    hasClip: true,
    text: 'I planned two nights in Mziani. This is night nine.',
    comments: [
      ['giorgi', 'Your room is free until spring.'],
      ['emma', 'Don’t tempt me.', true],
    ],
  },
  {
    author: 'keti',
    ageHours: 8,
    offsetM: [100, -100],
    placeCategory: 'restaurant',
    likeCount: 6,
    photos: [
      ['khachapuri', 0],
      ['dumplings', 0],
    ],
    text: 'Exam day. Everyone ordered lunch in Georgian, and everyone got what they meant to order. გილოცავთ!',
    comments: [
      ['daria', 'I meant to order five khinkali, not fifteen. No regrets.'],
    ],
  },
  {
    author: 'nino',
    ageHours: 9,
    isPulse: true,
    offsetM: [-620, 380],
    likeCount: 3,
    text: 'Flat sea and no jellyfish at the north end of the beach.',
  },
  {
    author: 'daria',
    ageHours: 14,
    offsetM: [420, 120],
    likeCount: 3,
    text: 'Ищу, где спокойно поработать с ноутбуком. Что для вас важнее всего?',
    poll: {
      'Быстрый интернет': ['oleg', 'davit'],
      'Вид на море': ['emma', 'mariam', 'nino'],
      'Хороший кофе': ['giorgi'],
    },
    comments: [['oleg', 'В библиотеке на втором этаже тихо и есть розетки.']],
  },
  {
    author: 'oleg',
    ageHours: 20,
    offsetM: [-650, 700],
    likeCount: 8,
    photos: [['storm', 0]],
    text: 'Вчерашний шторм у маяка. Промок до нитки, но оно того стоило.',
    comments: [['davit', 'And that is why the boats stayed in.']],
  },
  {
    author: 'tamar',
    ageHours: 22,
    offsetM: [0, 0],
    placeCategory: 'cafe',
    likeCount: 2,
    photos: [
      ['coffee', 1],
      ['street', 2],
    ],
    text: 'Checked the opening hours on this street, one flat white at a time.',
  },
  {
    author: 'nino',
    ageHours: 27,
    offsetM: [-650, 0],
    placeCategory: 'beach',
    likeCount: 7,
    photos: [
      ['beach', 0],
      ['sunset', 1],
    ],
    text: 'Two kilometres along the buoys before breakfast. Who is in for Thursday?',
    comments: [
      ['levan', 'I’ll hold the towels.'],
      ['emma', 'Count me in for the first two hundred metres.'],
    ],
  },
  {
    author: 'davit',
    ageHours: 31,
    offsetM: [0, 30],
    likeCount: 5,
    photos: [
      ['concert', 0],
      ['fountain', 0],
    ],
    text: 'Jazz on the square, from behind the mixing desk. Three encores and not one blown fuse.',
  },
  {
    author: 'levan',
    ageHours: 40,
    offsetM: [17_000, 6000],
    likeCount: 6,
    photos: [['mountains', 0]],
    text: 'Fresh snow above the tree line. The lower trail is clear as far as the waterfall.',
  },
  {
    author: 'oleg',
    ageHours: 44,
    offsetM: [500, -500],
    likeCount: 0,
    reporters: ['keti', 'mariam', 'levan'],
    text: 'ЛУЧШИЕ ЦЕНЫ НА РЕМОНТ!!! Только сегодня!!! Перешлите десяти друзьям!!!',
  },
  {
    author: 'oleg',
    ageHours: 70,
    offsetM: [500, -500],
    likeCount: 4,
    photos: [['bicycle', 0]],
    text: 'Этот велосипед тридцать лет простоял в сарае. Теперь снова возит мандарины с рынка.',
  },
  {
    author: 'daria',
    ageHours: 120,
    offsetM: [420, 120],
    likeCount: 5,
    photos: [['livingRoom', 0]],
    text: 'Месяц в Мзиани. Коробки разобраны, море видно с дивана.',
    comments: [['keti', 'Welcome! Lessons are on Tuesdays.']],
  },
];
