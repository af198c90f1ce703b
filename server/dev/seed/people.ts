import type { AppContext } from '../../src/context';
import { updateAccount } from '../../src/features/accounts/service';
import { signInTestUser, type TestUserOptions } from '../testUsers';

interface SamplePerson extends TestUserOptions {
  bio: string;
  /** A person with a role is listed as a test login in the dev panel. */
  role?: string;
}

/** Fictional residents of the sample town. */
export const SAMPLE_PEOPLE: SamplePerson[] = [
  {
    username: 'nino',
    displayName: 'Nino Beridze',
    role: 'Person',
    bio: 'Sea swimmer and weekend cyclist. I know every bakery in the old quarter.',
  },
  {
    username: 'giorgi',
    displayName: 'Giorgi Lomidze',
    role: 'Business owner',
    bio: 'I roast coffee and run a small hotel by the beach.',
  },
  {
    username: 'daria',
    displayName: 'Дарья Соколова',
    role: 'Job seeker',
    language: 'ru',
    bio: 'Дизайнер. Переехала к морю, учу грузинский и ищу работу.',
  },
  {
    username: 'levan',
    displayName: 'Levan Kiknadze',
    role: 'Community admin',
    bio: 'Mountain guide. I lead the Saturday walks.',
  },
  {
    username: 'emma',
    displayName: 'Emma Lindqvist',
    role: 'Traveller',
    bio: 'Following the coast by train, one town a month.',
  },
  {
    username: 'tamar',
    displayName: 'Tamar Gelashvili',
    role: 'Moderator',
    isStaff: true,
    bio: 'Keeping the map tidy.',
  },
  {
    username: 'mariam',
    displayName: 'Mariam Saakyan',
    bio: 'Illustrator. Mostly balconies and cats.',
  },
  {
    username: 'davit',
    displayName: 'Davit Chanturia',
    bio: 'Fisherman at dawn, sound engineer at night.',
  },
  {
    username: 'oleg',
    displayName: 'Олег Ветров',
    language: 'ru',
    bio: 'Чиню велосипеды и фотографирую штормы.',
  },
  {
    username: 'keti',
    displayName: 'Keti Abashidze',
    bio: 'Georgian teacher. First lesson: how to order khachapuri.',
  },
];

export async function seedPeople(context: AppContext): Promise<void> {
  for (const { bio, role, ...person } of SAMPLE_PEOPLE) {
    const { account } = await signInTestUser(context, {
      ...person,
      grantedConsents: ['location'],
    });
    await updateAccount(context, account.id, { bio });
  }
}

export async function getSampleUserId(
  context: AppContext,
  username: string,
): Promise<string> {
  const { id } = await context.database
    .selectFrom('users')
    .select('id')
    .where('username', '=', username)
    .executeTakeFirstOrThrow();
  return id;
}
