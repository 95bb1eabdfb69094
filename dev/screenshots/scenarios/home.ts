import { getRelativeInstant } from '../../fixtures/relativeDates';
import { createTeam, signUpTestLogin } from '../../fixtures/seedClient';
import { triggerSync } from '../../preview/automation/previewControls';
import { pressButtons } from '../pressButtons';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'home-owner', account: 'owner', path: '/' },
  {
    name: 'home-start-assessment',
    account: 'owner',
    path: '/',
    async prepare(page, team) {
      const payload = {
        id: crypto.randomUUID(),
        jobId: team.jobIds.hedgeReduction,
        type: 'work',
        start: getRelativeInstant(0, '07:30'),
        end: getRelativeInstant(0, '12:00'),
      } as const;
      await team.pushAs('owner', [{ type: 'saveAppointment', payload }]);
      await triggerSync(page);
      await page.getByRole('button', { name: 'Start risk assessment' }).waitFor();
    },
  },
  {
    name: 'home-member-on-site',
    account: 'member',
    path: '/',
    isOffline: true,
    previewOptions: { startTime: getRelativeInstant(2, '10:15') },
  },
  {
    name: 'home-no-appointments',
    account: 'owner',
    path: '/',
    previewOptions: { startTime: getRelativeInstant(8, '07:41') },
  },
  {
    name: 'home-evening-alerts-off',
    account: 'member',
    path: '/',
    previewOptions: { startTime: getRelativeInstant(0, '17:30'), notificationPermission: 'denied' },
  },
  { name: 'home-empty', account: 'emptyTeam', path: '/' },
  {
    name: 'home-empty-member',
    account: 'noTeam',
    path: '/team-setup',
    async prepare(page, { apiUrl }) {
      const ownerSession = await signUpTestLogin(apiUrl, 'emptyTeam', { hasUniqueEmails: true });
      const { inviteCode } = await createTeam(apiUrl, ownerSession, 'Rowan Tree Care');
      await page.getByRole('radio', { name: 'Join a team' }).click();
      await page.getByLabel('Invite code').fill(inviteCode);
      await pressButtons(page, 'Join team');
      await page.getByText('You’re on the team').waitFor();
    },
  },
  { name: 'home-long', account: 'longContent', path: '/' },
];
