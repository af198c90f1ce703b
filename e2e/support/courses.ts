import type { AppDriver } from './appDriver';
import type { TestUser } from './devServer';

export async function openCourses(
  app: AppDriver,
  tab?: 'enrolled' | 'managed' | 'certificates',
) {
  await app.openTab('explore');
  await app.tapButton(app.translate('courses:title'));
  if (tab) {
    await selectCourseTab(app, tab);
  }
}

export function selectCourseTab(app: AppDriver, tab: string) {
  return app.page
    .getByRole('checkbox', {
      name: app.translate(`courses:tabs.${tab}`),
      exact: true,
    })
    .click();
}

export async function sendAnswer(
  app: AppDriver,
  answer: string,
  buttonKey: 'submit' | 'resubmit',
) {
  await app.getField(app.translate('courses:assignment.answer')).fill(answer);
  await app.tapButton(app.translate(`courses:assignment.${buttonKey}`));
  await app.getText(app.translate('courses:statuses.submitted')).waitFor();
}

/** Reviews the newest pending answer of the seeded course "Coffee at home". */
export async function reviewLatestAnswer(
  manager: TestUser,
  status: string,
  feedback: string,
) {
  const {
    items: [course],
  } = await manager.callApi('GET', '/courses?query=coffee');
  const { items } = await manager.callApi(
    'GET',
    `/courses/${course.id}/submissions`,
  );
  await manager.callApi('POST', `/submissions/${items.at(-1).id}/review`, {
    status,
    feedback,
  });
}
