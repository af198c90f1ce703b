import type { z } from 'zod';
import type { blockContentSchema } from '../../../src/features/pages/schemas';
import type { SceneName } from '../illustrations';

type SampleBlock =
  | Exclude<z.input<typeof blockContentSchema>, { kind: 'gallery' }>
  | { kind: 'gallery'; title: string; scenes: SceneName[] };

/** By username. Addresses use reserved domains, and telephone numbers a range reserved for fiction. */
export const SAMPLE_PAGES: Record<string, SampleBlock[]> = {
  nino: [
    {
      kind: 'text',
      title: 'Swim with us',
      text: 'We meet at Golden Beach at 7:30, all year round. Bring a bright cap, and I will bring the tea.',
    },
    {
      kind: 'gallery',
      title: 'My coast',
      scenes: ['beach', 'sunset', 'khachapuri'],
    },
    {
      kind: 'contacts',
      contacts: [
        { kind: 'email', value: 'nino@example.com', visibility: 'everyone' },
        {
          kind: 'messenger',
          value: 'chat.example.com/nino',
          visibility: 'followers',
        },
        { kind: 'phone', value: '+44 7700 900142' },
      ],
    },
    {
      kind: 'links',
      links: [{ title: 'My bakery ranking', url: 'example.com/bakeries' }],
    },
  ],
  levan: [
    {
      kind: 'services',
      title: 'Walks and hikes',
      services: [
        {
          title: 'Saturday town walk',
          description: 'Two easy hours, from Sun Square to the lighthouse.',
          priceLabel: 'Free',
        },
        {
          title: 'Eagle View at sunrise',
          description: 'Up to six people. Breakfast included.',
          priceLabel: '60 ₾',
        },
        {
          title: 'Two days on the ridge',
          description: 'Tents and transfer included. June to October.',
          priceLabel: 'From 320 ₾',
        },
      ],
    },
    {
      kind: 'gallery',
      title: 'From the trail',
      scenes: ['mountains', 'storm', 'mountains'],
    },
    {
      kind: 'contacts',
      contacts: [
        { kind: 'site', value: 'hikes.example.com', visibility: 'everyone' },
        { kind: 'email', value: 'levan@example.com', visibility: 'everyone' },
        { kind: 'phone', value: '+44 7700 900517', visibility: 'followers' },
      ],
    },
    {
      kind: 'links',
      links: [{ title: 'What to pack', url: 'hikes.example.com/packing' }],
    },
  ],
  mariam: [
    {
      kind: 'gallery',
      title: 'Recent drawings',
      scenes: ['cat', 'street', 'fountain'],
    },
    {
      kind: 'services',
      services: [
        {
          title: 'A portrait of your cat',
          description: 'A4, gouache, ready in a week.',
          priceLabel: '150 ₾',
        },
      ],
    },
    {
      kind: 'contacts',
      contacts: [
        { kind: 'email', value: 'mariam@example.com', visibility: 'everyone' },
      ],
    },
  ],
  keti: [
    {
      kind: 'text',
      title: 'Georgian from zero',
      text: 'You will read the alphabet after three lessons, and bargain at the market after ten. I teach in English and Russian.',
    },
    {
      kind: 'services',
      services: [
        {
          title: 'Private lesson',
          description: '60 minutes, online or in a cafe.',
          priceLabel: '45 ₾',
        },
        {
          title: 'Conversation club',
          description: 'Wednesdays at 19:00.',
          priceLabel: '15 ₾',
        },
      ],
    },
    {
      kind: 'contacts',
      contacts: [
        { kind: 'messenger', value: '@keti_teaches', visibility: 'followers' },
      ],
    },
  ],
  oleg: [
    {
      kind: 'services',
      title: 'Веломастерская',
      services: [
        {
          title: 'Полное обслуживание',
          description: 'Цепь, тормоза, переключатели. За один день.',
          priceLabel: '70 ₾',
        },
        { title: 'Ремонт прокола', priceLabel: '10 ₾' },
      ],
    },
    {
      kind: 'contacts',
      contacts: [
        { kind: 'phone', value: '+44 7700 900863', visibility: 'everyone' },
      ],
    },
  ],
};
