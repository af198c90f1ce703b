import type { NewEvent } from '../../../src/features/events/schemas';
import type { SceneName } from '../illustrations';

interface SampleEvent extends Pick<
  NewEvent,
  'title' | 'description' | 'category' | 'address'
> {
  host: string;
  businessName?: string;
  dayOffset: number;
  times: [start: string, end: string];
  offsetM: [east: number, north: number];
  scene?: SceneName;
  guests: string[];
  invitees?: string[];
}

export const SAMPLE_EVENTS: SampleEvent[] = [
  {
    title: 'Sunset jazz',
    description:
      'A trio plays standards and Georgian folk tunes as the sun goes down. Entry is free. Bring a cushion, because the steps get cold.',
    category: 'concert',
    address: 'Sun Square',
    host: 'davit',
    dayOffset: 1,
    times: ['19:00', '21:30'],
    offsetM: [40, 60],
    scene: 'concert',
    guests: ['levan', 'emma', 'mariam', 'oleg', 'keti', 'daria'],
    invitees: ['nino'],
  },
  {
    title: 'Makers market',
    description:
      'Forty stalls of ceramics, felt, honey and prints from the villages along the coast.',
    category: 'fair',
    address: 'Rustaveli Avenue',
    host: 'mariam',
    dayOffset: 2,
    times: ['11:00', '17:00'],
    offsetM: [320, 10],
    scene: 'market',
    guests: ['nino', 'emma', 'keti', 'tamar'],
  },
  {
    title: 'Coffee tasting',
    description:
      'Six coffees from this season, side by side, with the person who roasted them.',
    category: 'food',
    address: 'Wave Cafe',
    host: 'giorgi',
    businessName: 'Wave Cafe',
    dayOffset: 3,
    times: ['10:30', '12:00'],
    offsetM: [-140, 30],
    scene: 'coffee',
    guests: ['daria', 'davit', 'emma'],
  },
  {
    title: 'Kite workshop for children',
    description:
      'We build kites from reed and paper, and fly them on the beach. For ages 5 to 10, with an adult.',
    category: 'children',
    address: 'Golden Beach',
    host: 'keti',
    dayOffset: 5,
    times: ['12:00', '14:00'],
    offsetM: [-590, -120],
    scene: 'beach',
    guests: ['tamar', 'mariam'],
  },
  {
    title: 'Велопрогулка до маяка',
    description:
      'Спокойный темп, 12 км с остановкой на чай. Перед стартом проверю тормоза и подкачаю колёса.',
    category: 'sport',
    address: 'Набережная',
    host: 'oleg',
    dayOffset: 6,
    times: ['09:00', '11:30'],
    offsetM: [-520, 220],
    guests: ['levan', 'daria'],
  },
  {
    title: 'Neighbours’ khachapuri night',
    description:
      'Everyone bakes one, and everyone tastes them all. Newcomers are especially welcome.',
    category: 'meetup',
    address: 'Old quarter courtyard',
    host: 'nino',
    dayOffset: 10,
    times: ['18:30', '22:00'],
    offsetM: [150, -330],
    scene: 'khachapuri',
    guests: ['keti', 'emma', 'giorgi'],
  },
];
