import {
  openCourses,
  reviewLatestAnswer,
  selectCourseTab,
  sendAnswer,
} from '../support/courses';
import { createTestUser } from '../support/devServer';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

test.use({ hasBaseMap: false });

test('taking a course', async ({ app, page }) => {
  const tapButton = (key: string) =>
    app.tapButton(app.translate(`courses:${key}`));
  const manager = await createTestUser({ username: 'giorgi' });
  const learner = await app.launchSignedIn({
    displayName: 'Ana Kvaratskhelia',
  });
  await openCourses(app, 'enrolled');
  await app.captureScreen('courses-empty');
  await tapButton('browse');
  await app.captureScreen('courses-catalog');
  await app.tapButton('Coffee at home');
  await app.captureScreen('courses-course');
  await tapButton('course.enroll');
  await tapButton('course.start');
  await app.captureScreen('courses-lesson-video');
  await tapButton('lesson.complete');
  await app.getText('Look for a roast date').waitFor();
  await tapButton('lesson.complete');
  await sendAnswer(app, 'It was fine.', 'submit');
  await reviewLatestAnswer(manager, 'failed', 'Give the dose and the time.');
  await app
    .getButton(app.translate('courses:assignment.resubmit'))
    .scrollIntoViewIfNeeded();
  await app.captureScreen('courses-lesson-failed');
  await app.goBack();
  await app.captureScreen('courses-course-progress');
  await app.tapButton(app.translate('continue'));
  await sendAnswer(app, '15 g, three minutes.', 'resubmit');
  await reviewLatestAnswer(manager, 'passed', 'Just right.');
  await tapButton('certificate.open');
  await app.captureScreen('courses-certificate');

  const { items } = await learner.callApi('GET', '/account/certificates');
  await page.goto(`${API_URL}/certificate/${items[0].id}`);
  await app.captureScreen('courses-certificate-web');
});

test('teaching a course', async ({ app }) => {
  const tapButton = (key: string) =>
    app.tapButton(app.translate(`courses:${key}`));
  const manager = await app.launchSignedIn({ username: 'giorgi' });
  await openCourses(app);
  await selectCourseTab(app, 'managed');
  await app.captureScreen('courses-managed');
  await app.tapButton('Coffee at home');
  await app.captureScreen('courses-editor');
  await app.tapButton('Coffee at home');
  await app.captureScreen('courses-form');
  await app.goBack();
  await app.tapButton(`${app.translate('edit')}: Welcome to the terrace`);
  await app.captureScreen('courses-lesson-form');
  await app.goBack();
  await tapButton('review.queue');
  await app.captureScreen('courses-review-queue');
  await app.tapButton('Emma Lindqvist');
  await tapButton('review.decisions.failed');
  await app.captureScreen('courses-review-invalid');

  const { items } = await manager.callApi('GET', '/courses?query=coffee');
  await app.openLink(`okolo://b/${items[0].owner.id}/dashboard`);
  await app.getButton(app.translate('courses:title')).scrollIntoViewIfNeeded();
  await app.captureScreen('courses-business-dashboard');
  await app.openLink(`okolo://b/${items[0].owner.id}`);
  await app.getButton('Coffee at home').scrollIntoViewIfNeeded();
  await app.captureScreen('courses-business-page');
});
