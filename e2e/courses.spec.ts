import { openCourses, sendAnswer } from './support/courses';
import { expect, test } from './support/fixtures';
import { pickFiles, SAMPLE_CLIP_PATH } from './support/posts';

test.use({ hasBaseMap: false });

test('a learner enrols, fails, resubmits and receives a verifiable certificate', async ({
  app,
  secondApp: managerApp,
  page,
}) => {
  await app.launchSignedIn({ displayName: 'Ana Kite' });
  await openCourses(app);
  await app.tapButton('Coffee at home');
  await app.tapButton('Enrol');
  await app.tapButton('Start the first lesson');

  const getVideoPositionS = () =>
    page
      .locator('video:visible')
      .evaluate((video: HTMLVideoElement) => video.currentTime);
  await app.tapButton(app.translate('media:playVideo'));
  await expect
    .poll(getVideoPositionS, { intervals: [100] })
    .toBeGreaterThan(1.5);
  await app.tapButton('Complete and continue');
  await app.tapButton('Previous lesson');
  await expect.poll(getVideoPositionS).toBeGreaterThanOrEqual(1);
  await app.goBack();
  await expect(app.getText('1 of 3 done')).toBeVisible();
  await app.tapButton('Continue');
  await app.tapButton('Complete and continue');
  await sendAnswer(app, 'It was fine.', 'submit');

  await managerApp.launchSignedIn({ username: 'giorgi' });
  await openCourses(managerApp, 'managed');
  await managerApp.tapButton('Coffee at home');
  await managerApp.tapButton('Answers to review');
  await managerApp.tapButton('Ana Kite');
  await managerApp.getField('Feedback').fill('Give the dose and the time.');
  await managerApp.tapButton('Not passed');

  await expect(app.getText('Give the dose and the time.')).toBeVisible();
  await expect(app.getButton('View certificate')).toBeHidden();
  await sendAnswer(app, '15 g, three minutes.', 'resubmit');
  await managerApp.getText('15 g, three minutes.').click();
  await managerApp.tapButton('Pass');

  await app.tapButton('View certificate');
  await app.tapButton('Share');
  await app.tapButton(app.translate('people:share.copy'));
  const [url] = await app.listDeviceEvents('clipboard');
  await page.goto(url);
  await expect(page.getByRole('heading', { name: 'Ana Kite' })).toBeVisible();
  await expect(page.getByText('This certificate is genuine')).toBeVisible();
});

test('a community admin writes, reorders and publishes a course', async ({
  app,
  page,
}) => {
  const admin = await app.launchSignedIn({ username: 'levan' });
  await openCourses(app, 'managed');
  await app.tapButton('New course');
  await app.tapButton('Saturday Walks');
  await app.getField('Course title').fill('Knots');
  await app.tapButton('Continue');

  await app.tapButton('Add a lesson');
  await app.tapButton('Text lesson');
  await app.getField('Lesson title').fill('Bowline');
  await app.getField('Lesson text').fill('Make a small loop.');
  await page.getByRole('switch', { name: 'Assignment' }).click();
  await app.getField('Task').fill('Tie one.');
  await app.tapButton('Save');

  await app.tapButton('Add a lesson');
  await app.tapButton('Video lesson');
  await app.getField('Lesson title').fill('Introduction');
  await app.tapButton(`${app.translate('media:add')}: Video`);
  await pickFiles(app, app.translate('media:source.library'), SAMPLE_CLIP_PATH);
  await expect(page.locator('video:visible')).toHaveAttribute(
    'src',
    /\/media\//,
  );
  await app.tapButton('Save');

  await app.tapButton('More: Introduction');
  await app.tapButton(app.translate('people:builder.moveUp'));
  await page.getByRole('switch', { name: 'Published' }).click();
  await expect(app.getText('Anyone can enrol')).toBeVisible();
  const {
    items: [course],
  } = await admin.callApi('GET', '/courses?query=knots');
  await expect
    .poll(
      async () => (await admin.callApi('GET', `/courses/${course.id}`)).lessons,
    )
    .toMatchObject([
      { title: 'Introduction', kind: 'video' },
      { title: 'Bowline', hasAssignment: true },
    ]);
});
