import type { Scenario } from '../scenario';

const REMINDER_SELECTION: Omit<Scenario, 'name'> = {
  account: 'owner',
  path: (team) => `/appointment-edit?jobId=${team.jobIds.fellPoplars}`,
  async prepare(page) {
    await page.getByRole('radio', { name: '1 day' }).click();
    await page
      .getByText('Alerts are off')
      .last()
      .evaluate((element) => element.scrollIntoView());
  },
};

export const scenarios: Scenario[] = [
  {
    ...REMINDER_SELECTION,
    name: 'reminders-first-use',
    previewOptions: { notificationPermission: 'undetermined' },
  },
  {
    ...REMINDER_SELECTION,
    name: 'reminders-denied',
    previewOptions: { notificationPermission: 'denied' },
  },
];
