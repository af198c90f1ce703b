import type { UnitSystem } from '../config/settings';
import { i18n } from '../i18n';
import { formatPrompt, formatWrittenInstruction } from './instructions';
import type { Prompt } from './prompts';
import { formatSpokenDistance } from './spokenDistance';
import { createStreet, createTestStep } from './test/testRoute';

type StepOptions = Parameters<typeof createTestStep>[0];

const createLocale = (language: string, units: UnitSystem = 'metric') => ({
  t: i18n.getFixedT(language, 'route'),
  language,
  nameLanguage: language,
  units,
});

function composePhrase(
  language: string,
  steps: StepOptions[],
  prompt: Partial<Prompt> = {},
) {
  return formatPrompt(createLocale(language), steps.map(createTestStep), {
    kind: 'action',
    stepIndex: 0,
    distanceM: 0,
    followingStepIndexes: [],
    ...prompt,
  });
}

describe('street names', () => {
  it('speaks the English name of a Hebrew street', () => {
    const street = createStreet('הרצל', { en: 'Herzl Street' });
    expect(composePhrase('en', [{ direction: 'left', street }])).toBe(
      'Turn left onto Herzl Street',
    );
  });

  it('leaves out a name that the voice cannot pronounce', () => {
    expect(
      composePhrase('en', [
        { direction: 'left', street: createStreet('הרצל') },
      ]),
    ).toBe('Turn left');
  });

  it('writes a name that it does not speak', () => {
    const step = createTestStep({
      direction: 'left',
      street: createStreet('ถนนท่าแพ'),
    });
    expect(formatWrittenInstruction(createLocale('en'), step)).toBe(
      'Turn left onto ถนนท่าแพ',
    );
  });

  it('speaks the road number of an unnamed road', () => {
    expect(composePhrase('en', [{ direction: 'right', ref: 'CG-2' }])).toBe(
      'Turn right onto CG-2',
    );
  });

  it.each([
    [
      { direction: 'left', street: createStreet('Уральская улица') },
      'Поверните налево на Уральскую улицу',
    ],
    [
      { direction: 'right', street: createStreet('Кривой переулок') },
      'Поверните направо в Кривой переулок',
    ],
    [
      {
        type: 'depart',
        bearing: 350,
        street: createStreet('Невский проспект'),
      },
      'Двигайтесь на север по Невскому проспекту',
    ],
  ] satisfies [StepOptions, string][])(
    'declines the Russian name in %#',
    (step, expectedText) => {
      expect(composePhrase('ru', [step])).toBe(expectedText);
    },
  );
});

describe('maneuvers', () => {
  it.each([
    [
      { type: 'roundabout', roundaboutExit: 2 },
      'At the roundabout, take the second exit',
      'На круге выберите второй съезд',
    ],
    [
      { type: 'roundabout', direction: 'uturn', roundaboutExit: 4 },
      'At the roundabout, take the fourth exit',
      'На круге выберите четвёртый съезд',
    ],
    [{ type: 'roundabout' }, 'Enter the roundabout', 'Выезжайте на круг'],
    [{ type: 'fork', direction: 'slightLeft' }, 'Keep left', 'Держитесь левее'],
    [
      { type: 'endOfRoad', direction: 'right' },
      'At the end of the road, turn right',
      'В конце дороги поверните направо',
    ],
    [{ type: 'depart', direction: 'uturn' }, 'Turn around', 'Развернитесь'],
    [
      { type: 'arrive', direction: 'right' },
      'Your destination is on the right',
      'Место назначения будет справа',
    ],
    [
      {
        type: 'offRamp',
        direction: 'slightRight',
        exitNumber: '19',
        destinations: [createStreet('Bremen', { ru: 'Бремен' })],
      },
      'Take exit 19 on the right towards Bremen',
      'Сверните на съезд 19 справа по указателю «Бремен»',
    ],
  ] satisfies [StepOptions, string, string][])(
    'words %j',
    (step, english, russian) => {
      expect([
        composePhrase('en', [step]),
        composePhrase('ru', [step]),
      ]).toEqual([english, russian]);
    },
  );

  it('appends a close maneuver without its street', () => {
    const steps: StepOptions[] = [
      { direction: 'left' },
      { direction: 'right', street: createStreet('Mill Lane') },
    ];
    expect(composePhrase('en', steps, { followingStepIndexes: [1] })).toBe(
      'Turn left, then turn right',
    );
  });

  it('starts an approach with the distance', () => {
    expect(
      composePhrase('ru', [{ direction: 'left' }], {
        kind: 'approach',
        distanceM: 212,
      }),
    ).toBe('Через 200 метров поверните налево');
  });
});

describe('spoken distance', () => {
  it.each([
    [48, 'metric', '50 metres', '50 метров'],
    [990, 'metric', '1 kilometre', '1 километр'],
    [1500, 'metric', '1.5 kilometres', '1,5 километра'],
    [2000, 'metric', '2 kilometres', '2 километра'],
    [5000, 'metric', '5 kilometres', '5 километров'],
    [21_000, 'metric', '21 kilometres', '21 километр'],
    [150, 'imperial', '500 feet', '500 футов'],
    [400, 'imperial', 'a quarter of a mile', 'четверть мили'],
    [800, 'imperial', 'half a mile', 'полмили'],
    [1609, 'imperial', '1 mile', '1 милю'],
    [8000, 'imperial', '5 miles', '5 миль'],
  ] as const)(
    'words %d m in %s units',
    (distanceM, units, english, russian) => {
      expect(
        ['en', 'ru'].map(language =>
          formatSpokenDistance(createLocale(language).t, distanceM, units),
        ),
      ).toEqual([english, russian]);
    },
  );
});
