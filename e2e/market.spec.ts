import { expect, test } from './support/fixtures';

test.use({ hasBaseMap: false });

const device = { location: { lat: 34.5, lng: 67.8 } };

test('a job seeker responds to a vacancy posted from the dashboard', async ({
  app: employer,
  secondApp: seeker,
}) => {
  const owner = await employer.launchSignedIn({ device });
  const business = await owner.callApi('POST', '/businesses', {
    name: 'Ridge Bakery',
    category: 'bakery',
  });
  await employer.openLink(`okolo://b/${business.id}/dashboard`);
  await employer.tapButton('Vacancies');
  await employer.tapButton('Post a job');
  await employer.getField('Position').fill('Night baker');
  await employer.getField('Salary from').fill('1 200.50');
  await employer.tapButton('Location');
  await employer.tapButton('My location');
  await employer.getField('Address').fill('3 Mill Lane');
  await employer.tapButton('Publish');
  await expect(employer.getText(/from GEL\s1,200\.50 \/ month/)).toBeVisible();

  const applicant = await seeker.launchSignedIn({
    device,
    displayName: 'Ada Applicant',
  });
  await applicant.callApi('PUT', '/account/resume', {
    title: 'Sourdough baker',
    phone: '555 03 03 03',
    contactVisibility: 'employers',
    isPublished: true,
  });
  await seeker.openLink('okolo://jobs');
  await seeker.getField('Search by role or skill').fill('BAKER nig');
  await seeker.tapButton('Night baker');
  await seeker.tapButton('Respond in chat');
  await seeker.getField('Message').fill('I can start tomorrow.');
  await seeker.tapButton('Send');

  const listConversations = async () =>
    (await owner.callApi('GET', '/conversations')).items;
  await expect.poll(listConversations).toHaveLength(1);
  const [conversation] = await listConversations();
  await employer.openLink(`okolo://conversations/${conversation.id}`);
  await employer.tapButton('Resume');
  await expect(employer.getText('555 03 03 03')).toBeVisible();
});
