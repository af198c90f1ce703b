import { offsetPoint } from '@okolo/map-core/geo';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertBusiness } from '../support/businesses';
import {
  CENTER,
  createVacancy,
  listTitles,
  NEAR_CENTER,
  VACANCY_INPUT,
} from '../support/market';
import { createUsers, listItems, markUserDeleted } from '../support/social';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const [employer, seeker, stranger] = await createUsers(server, 3);
const businessId = await insertBusiness(server, employer);
const VACANCIES_PATH = `/vacancies?${NEAR_CENTER}`;

beforeEach(async () => {
  await server.context.database.deleteFrom('vacancies').execute();
  await server.context.database.deleteFrom('resumes').execute();
});

describe('vacancies', () => {
  it('lists the nearest first, with distances', async () => {
    await createVacancy(employer, businessId, {
      location: offsetPoint(CENTER, 0, 900),
    });
    await createVacancy(employer, businessId, {
      location: offsetPoint(CENTER, 300, 0),
    });
    const items = await listItems(seeker, VACANCIES_PATH);
    expect(items.map(item => Math.round(item.distanceM))).toEqual([300, 900]);
  });

  it('compares an hourly salary by its monthly equivalent', async () => {
    await createVacancy(employer, businessId);
    await createVacancy(employer, businessId, {
      title: 'Cook',
      salary: { minimum: '15', currency: 'GEL', period: 'hour' },
    });
    expect(
      await listTitles(
        seeker,
        `${VACANCIES_PATH}&minimumSalary=2000&currency=GEL`,
      ),
    ).toEqual(['Cook']);
  });

  it('tells C++ from C# in a search', async () => {
    await createVacancy(employer, businessId, { title: 'C++ developer' });
    await createVacancy(employer, businessId, { title: 'C# developer' });
    expect(await listTitles(seeker, `${VACANCIES_PATH}&query=c%2B%2B`)).toEqual(
      ['C++ developer'],
    );
  });

  it('shows a closed vacancy only in the list of its owner', async () => {
    const { id } = await createVacancy(employer, businessId);
    await employer.api
      .put(`/vacancies/${id}`)
      .send({ ...VACANCY_INPUT, status: 'closed' })
      .expect(200);
    expect(
      await listTitles(seeker, '/vacancies/pins?bbox=41,41,42,42'),
    ).toEqual([]);
    expect(
      await listTitles(seeker, `/businesses/${businessId}/vacancies`),
    ).toEqual([]);
    expect(
      await listTitles(employer, `/businesses/${businessId}/vacancies`),
    ).toEqual(['Barista']);
  });

  it('returns 400 for a reversed salary range', async () => {
    const salary = { ...VACANCY_INPUT.salary, maximum: '900' };
    await employer.api
      .post(`/businesses/${businessId}/vacancies`)
      .send({ ...VACANCY_INPUT, salary })
      .expect(400);
  });

  it('returns 403 to anyone but the owner', async () => {
    const { id } = await createVacancy(employer, businessId);
    await seeker.api
      .post(`/businesses/${businessId}/vacancies`)
      .send(VACANCY_INPUT)
      .expect(403);
    await seeker.api.put(`/vacancies/${id}`).send(VACANCY_INPUT).expect(403);
    await seeker.api.delete(`/vacancies/${id}`).expect(403);
  });

  it("hides the vacancies of a deleted account's business", async () => {
    const owner = await server.createTestUser();
    const { id } = await createVacancy(
      owner,
      await insertBusiness(server, owner),
    );
    await markUserDeleted(server, owner);
    await seeker.api.get(`/vacancies/${id}`).expect(404);
    expect(await listTitles(seeker, VACANCIES_PATH)).toEqual([]);
  });

  it('renders the shared page with the salary', async () => {
    const { id } = await createVacancy(employer, businessId, {
      salary: { minimum: '900', currency: 'EUR', period: 'month' },
    });
    expect((await server.api.get(`/vacancy/${id}`)).text).toContain(
      'from €900 / month',
    );
  });
});

describe('resumes', () => {
  async function saveResume(fields: object = {}) {
    const input = {
      title: 'Designer',
      skills: ['Figma'],
      phone: '555010101',
      isPublished: true,
      ...fields,
    };
    return (await seeker.api.put('/account/resume').send(input).expect(200))
      .body;
  }

  it.each([
    [
      'everyone',
      { owner: true, employer: true, stranger: true, webPage: true },
    ],
    [
      'employers',
      { owner: true, employer: true, stranger: false, webPage: false },
    ],
    ['me', { owner: true, employer: false, stranger: false, webPage: false }],
  ])(
    'limits contacts that are visible to %s',
    async (contactVisibility, expected) => {
      const { id } = await saveResume({ contactVisibility });
      const hasPhone = async request =>
        (await request.expect(200)).text.includes('555010101');
      expect({
        owner: await hasPhone(seeker.api.get(`/resumes/${id}`)),
        employer: await hasPhone(employer.api.get(`/resumes/${id}`)),
        stranger: await hasPhone(stranger.api.get(`/resumes/${id}`)),
        webPage: await hasPhone(server.api.get(`/resume/${id}`)),
      }).toEqual(expected);
    },
  );

  it('starts unpublished, with private contacts', async () => {
    const resume = await saveResume({ isPublished: undefined });
    expect(resume).toMatchObject({
      isPublished: false,
      contactVisibility: 'me',
    });
    await employer.api.get(`/resumes/${resume.id}`).expect(404);
    expect(await listTitles(employer, '/resumes')).toEqual([]);
  });

  it('is found by skill, and not by contact', async () => {
    await saveResume();
    expect(await listTitles(employer, '/resumes?query=FIG')).toEqual([
      'Designer',
    ]);
    expect(await listTitles(employer, '/resumes?query=555010101')).toEqual([]);
  });

  it('lists as specialists only those who take orders', async () => {
    await saveResume();
    expect(await listTitles(employer, '/resumes?scope=specialists')).toEqual(
      [],
    );
    await saveResume({ isSpecialist: true });
    expect(await listTitles(employer, '/resumes?scope=specialists')).toEqual([
      'Designer',
    ]);
  });

  it('refuses a search by a user without a business', async () => {
    expect((await stranger.api.get('/resumes').expect(403)).body.code).toBe(
      'employer_required',
    );
  });
});
