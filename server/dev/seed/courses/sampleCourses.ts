import type { SceneName } from '../illustrations';

interface SampleLesson {
  title: string;
  body: string;
  hasVideo?: boolean;
  assignmentPrompt?: string;
}

export interface SampleCourse {
  ownerKind: 'business' | 'community';
  ownerName: string;
  managerUsername: string;
  title: string;
  description: string;
  cover: SceneName;
  isDraft?: boolean;
  lessons: SampleLesson[];
  /** Each answers the course's first assignment. An answer with `feedback` is passed. */
  answers?: { username: string; answer: string; feedback?: string }[];
}

export const SAMPLE_COURSES: SampleCourse[] = [
  {
    ownerKind: 'community',
    ownerName: 'Ridge Climbers',
    managerUsername: 'levan',
    title: 'Reading mountain weather',
    description:
      'What to check the night before a climb, and when to turn back.',
    cover: 'storm',
    lessons: [
      {
        title: 'Clouds that mean turn back',
        body: 'A cloud that grows upward before noon brings a storm by three. Start down when its top flattens.',
      },
    ],
  },
  {
    ownerKind: 'community',
    ownerName: 'Saturday Walks',
    managerUsername: 'levan',
    title: 'Your first day hike',
    description: 'Plan a route, pack light and get back before dark.',
    cover: 'mountains',
    lessons: [
      {
        title: 'Choosing a route',
        body: 'Allow an hour for every four kilometres, and another for every 400 metres of climb.',
      },
      {
        title: 'What to pack',
        body: 'Water, a rain jacket, a torch and a downloaded map.',
        assignmentPrompt:
          'List what you would carry on a six-hour walk in October.',
      },
    ],
    answers: [
      {
        username: 'nino',
        answer:
          'Two litres of water, a fleece, a rain jacket, a torch and churchkhela.',
        feedback: 'A good list. See you on Saturday!',
      },
    ],
  },
  {
    ownerKind: 'business',
    ownerName: 'Wave Cafe',
    managerUsername: 'giorgi',
    title: 'Coffee at home',
    description:
      'Three short lessons from our bar. Learn to choose beans, brew a clean cup and fix one that went wrong.',
    cover: 'coffee',
    lessons: [
      {
        title: 'Welcome to the terrace',
        hasVideo: true,
        body: 'This is the view from our terrace at closing time. Make yourself a cup the way you usually do, and keep it for comparison.',
      },
      {
        title: 'Choosing beans',
        body: 'Look for a roast date on the bag. Beans taste best between one and four weeks after it.\n\nBuy them whole and grind just before you brew: ground coffee loses most of its aroma in a day.',
      },
      {
        title: 'Your first pour-over',
        body: 'Use 15 g of coffee for 250 g of water just off the boil. Wet the grounds, wait half a minute, then pour in slow circles.\n\nIf the cup is sour, grind finer. If it is bitter, grind coarser.',
        assignmentPrompt:
          'Brew a cup. Give your dose, water and time, and say what you would change.',
      },
    ],
    answers: [
      {
        username: 'emma',
        answer:
          '15 g and 250 g of water, 2 min 10 s. It was a little sour, so next time I will grind finer.',
      },
    ],
  },
  {
    ownerKind: 'business',
    ownerName: 'Wave Cafe',
    managerUsername: 'giorgi',
    title: 'Baking khachapuri',
    description: 'The dough, the cheese and the egg.',
    cover: 'khachapuri',
    isDraft: true,
    lessons: [
      {
        title: 'The dough',
        body: 'Mix flour, matsoni and yeast, and leave it somewhere warm for two hours.',
      },
    ],
  },
];
