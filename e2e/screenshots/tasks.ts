import { captureScene, captureScreenStates } from '../support/scenes';

captureScreenStates('tasks-requester', {
  login: 'requester',
  request: '/tasks',
  emptyResponse: { today: '2027-06-08', items: [], reminders: [] },
});

captureScene('tasks-approver', { login: 'approver' });

captureScene('tasks-supplier-expanded', {
  login: 'supplier',
  async open({ page, t }) {
    await page
      .getByRole('button', { name: new RegExp(t('tasks.showMore', { count: 1 }).replace('1', '\\d+')) })
      .click();
    await page.getByRole('heading', { name: t('tasks.title') }).evaluate((heading) => heading.scrollIntoView());
  },
});

captureScene('alert-prompt', { login: 'approver', launchParameters: { askForAlerts: '' } });
