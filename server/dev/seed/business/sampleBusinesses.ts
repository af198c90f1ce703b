import type { CatalogItemKind, WeeklyHours } from '@okolo/map-core/business';
import type { NewBusiness } from '../../../src/features/businesses/schemas';
import type { SceneName } from '../illustrations';

export interface SampleBusiness {
  /** `name` is also the English name of its place. */
  fields: NewBusiness;
  scenes: SceneName[];
  itemKind: CatalogItemKind;
  items: [
    section: string,
    title: string,
    description: string,
    amount: string,
    scene?: SceneName,
  ][];
  story: { title: string; text: string };
  news: { text: string; scene?: SceneName };
  followers: string[];
  dailyViewCount: number;
}

function repeatDaily(opensAtHour: number, closesAtHour: number): WeeklyHours {
  return Array(7).fill({
    opensAtMinute: opensAtHour * 60,
    closesAtMinute: closesAtHour * 60,
  });
}

export const SAMPLE_BUSINESSES: SampleBusiness[] = [
  {
    fields: {
      name: 'Wave Cafe',
      category: 'cafe',
      description:
        'Coffee that we roast ourselves, bread from our own oven, and a terrace on Sun Square.',
      weeklyHours: repeatDaily(8, 23),
      phone: '+995 422 00 01 01',
      website: 'wave.example',
      acceptsPoints: true,
    },
    scenes: ['coffee', 'khachapuri', 'street'],
    itemKind: 'menu',
    items: [
      [
        'Coffee',
        'Flat white',
        'A double shot of this week’s roast',
        '8.50',
        'coffee',
      ],
      [
        'Kitchen',
        'Adjarian khachapuri',
        'Sulguni, egg and butter',
        '16',
        'khachapuri',
      ],
      [
        'Kitchen',
        'Khinkali',
        'Five, with beef and herbs',
        '12.50',
        'dumplings',
      ],
      ['Coffee', 'Coffee on sand', 'Brewed in a copper pot', '5'],
      ['Coffee', 'Tarragon lemonade', '', '7'],
      ['To take home', 'Wave blend, 250 g', 'Whole beans', '32'],
    ],
    story: {
      title: 'Saturday cuppings',
      text: 'Taste three new roasts with us every Saturday at eleven. It is free, and there is no need to book.',
    },
    news: {
      text: 'Tables are back outside this week. The first coffee of the morning is on us.',
      scene: 'street',
    },
    followers: ['nino', 'emma', 'daria', 'mariam', 'davit', 'keti'],
    dailyViewCount: 150,
  },
  {
    fields: {
      name: 'Magnolia Hotel',
      category: 'hotel',
      description:
        'Twelve quiet rooms around a garden, two minutes from Golden Beach. Breakfast is served until noon.',
      weeklyHours: repeatDaily(0, 0),
      phone: '+995 422 00 01 02',
      email: 'stay@magnolia.example',
      website: 'magnolia.example',
      isHotel: true,
    },
    scenes: ['bedroom', 'beach', 'livingRoom'],
    itemKind: 'price',
    items: [
      [
        'Rooms, per night',
        'Garden double',
        'For two, with breakfast',
        '180',
        'bedroom',
      ],
      [
        'Rooms, per night',
        'Sea view suite',
        'For up to four, with a balcony',
        '320',
        'livingRoom',
      ],
      ['Extras', 'Bicycle for a day', '', '25', 'bicycle'],
    ],
    story: {
      title: 'Good to know',
      text: 'Check-in is from 14:00 and check-out by 12:00. Dogs are welcome in the garden rooms.',
    },
    news: {
      text: 'Winter rates are here: stay three nights and the fourth is free.',
    },
    followers: ['emma', 'levan'],
    dailyViewCount: 60,
  },
];
