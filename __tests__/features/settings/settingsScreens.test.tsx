import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { openPhotoStore } from '../../../src/stores/photoStore';
import { signUpTeamWithJob } from '../../helpers/jobTeam';
import { signUpClimbers } from '../../helpers/longLists';
import {
  ASSESSMENT_ID,
  buildClient,
  buildInvoice,
  buildJob,
  buildSitePhoto,
  CREATION_TIME,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import { renderWithUnsentChange, UNSENT_DISPLAY_NAME } from '../../helpers/unsentChange';
import {
  expectServerRecords,
  expectText,
  fillField,
  pressButton,
  pressButtons,
  pressControl,
  pressText,
} from '../../helpers/userActions';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
});

async function renderPasswordForm(currentPassword) {
  await renderApp({ server, account: owner, url: '/password-edit' });
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a new password');
}

describe('team settings', () => {
  it('makes a member a crew leader', async () => {
    await signUpMember(server, owner);
    await renderApp({ server, account: owner, url: '/settings' });

    await pressButton(/Tom Reed/);
    await pressControl('checkbox', /Crew leader/);

    await expectServerRecords(owner, 'member', [{ role: 'owner' }, { canSignAssessments: true }]);
  });

  it('opens the actions of a large team’s member through “Show all”', async () => {
    await signUpClimbers(server, owner, 21);
    await renderApp({ server, account: owner, url: '/settings' });

    await pressText('Show all 22');
    await pressText('Climber 9');

    await expectText('Remove from team');
  });

  it('shares the replaced invite code after removing a member', async () => {
    await signUpMember(server, owner);
    const { services } = await renderApp({ server, account: owner, url: '/settings' });

    await pressButtons(/Tom Reed/, 'Remove from team', 'Remove member', 'Share code');

    const { inviteCode } = (await owner.pullRecords()).team.get(owner.teamId);
    expect(inviteCode).not.toBe(owner.inviteCode);
    expect(services.fileSharer.sharedTexts[0].replaceAll(' ', '')).toContain(inviteCode);
  });

  it('saves each team form without overwriting the others', async () => {
    await renderApp({ server, account: owner, url: '/settings' });

    await pressButtons(/^Emergency number/, 'Save number', /^Business details/);
    await fillField('Tax number', 'GB 123');
    await pressButtons('Save details', /^Name, currency and tax/);
    await fillField('Tax rate', '5');
    await pressButton('Save team');

    await expectServerRecords(owner, 'team', [
      { emergencyNumber: '999', taxNumber: 'GB 123', taxRatePct: 5 },
    ]);
  });

  it('says that Sync now failed while offline', async () => {
    await renderWithUnsentChange(server, owner);

    await pressButton('Sync now');

    await expectText(/^Couldn’t sync. Check your signal/);
  });

  it('does not say that Sync now succeeded when the session has ended', async () => {
    await renderApp({ server, account: owner, url: '/settings' });
    await server.database.sessions.deleteUserSessions(owner.userId);

    await pressButton('Sync now');

    await expectText('You’ve been signed out');
    expect(screen.queryByText('Synced')).toBeNull();
  });
});

describe('account', () => {
  it('warns before signing out with unsent work', async () => {
    await renderWithUnsentChange(server, owner);

    await pressButton(/^Sign out/);

    await expectText('Sign out with 1 unsent change?');
  });

  it('warns about unsent work and sends it before leaving the team', async () => {
    const app = await renderWithUnsentChange(server, await signUpMember(server, owner));
    await pressButton('Leave the team');
    await expectText(/This phone has 1 unsent change/);

    await app.setConnected(true);
    await pressButton('Leave team');

    await expectText('Set up your team');
    await expectServerRecords(owner, 'member', [
      { role: 'owner' },
      { displayName: UNSENT_DISPLAY_NAME, userId: null },
    ]);
  });

  it('uploads a pending photo before leaving the team', async () => {
    const { owner: jobOwner, member } = await signUpTeamWithJob(server);
    const services = createFakeServices({ apiUrl: server.url });
    const photoStore = await openPhotoStore(services, member.userId);
    const photoId = await photoStore.getState().addPhoto(JPEG_BYTES);
    await member.pushMutations({ type: 'saveSitePhoto', payload: buildSitePhoto({ photoId }) });
    const uploadSpy = jest.spyOn(services.apiClient, 'uploadPhoto');
    uploadSpy.mockResolvedValue({ kind: 'unreachable' });
    await renderApp({ server, account: member, services, url: '/settings' });
    await waitFor(() => expect(uploadSpy).toHaveBeenCalled());
    await pressButton('Leave the team');

    uploadSpy.mockRestore();
    await pressButton('Leave team');

    await expectText('Set up your team');
    expect((await services.apiClient.downloadPhoto(jobOwner, photoId)).data).toHaveLength(
      JPEG_BYTES.length,
    );
  });

  it('deletes an owner’s account and local data after the team is handed over', async () => {
    await signUpMember(server, owner);
    const { services } = await renderApp({ server, account: owner, url: '/delete-account' });

    await pressButtons(
      /Tom Reed/,
      'Hand over the team',
      'Hand over',
      'Delete my account',
      'Delete for good',
    );

    await expectText('Your account has been deleted');
    expect((await owner.sendRequest('POST', '/auth/login', owner)).status).toBe(401);
    expect((await services.keyValueStorage.listKeys()).join()).not.toContain(owner.userId);
  });

  it('offers a solo owner an export before deletion', async () => {
    await owner.pushMutations(
      { type: 'saveClient', payload: buildClient() },
      { type: 'saveJob', payload: buildJob() },
    );
    const { services } = await renderApp({ server, account: owner, url: '/delete-account' });

    await pressButton(/^Jobs/);

    await waitFor(() =>
      expect(services.fileSharer.sharedFiles[0].text).toContain('Crown reduction'),
    );
  });

  it.each([
    ['Signed risk assessments', 'Crown reduction', /^Risk assessment rev 1/],
    ['Invoices', 'Mill House', /^Pro-forma invoice PF-0001/],
  ])(
    'offers a solo owner PDFs under %s before deletion',
    async (rowTitle, recordTitle, expectedFileName) => {
      await owner.pushMutations(
        { type: 'saveClient', payload: buildClient() },
        { type: 'saveJob', payload: buildJob() },
        { type: 'saveInvoice', payload: buildInvoice() },
        { type: 'startAssessment', payload: { jobId: JOB_ID } },
        {
          type: 'signAssessment',
          payload: { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards: [] },
        },
      );
      const { services } = await renderApp({ server, account: owner, url: '/delete-account' });

      await pressButtons(new RegExp(`^${rowTitle}`), new RegExp(`^${recordTitle}`));

      await waitFor(() =>
        expect(services.fileSharer.sharedFiles[0].fileName).toMatch(expectedFileName),
      );
    },
  );

  it('names a wrong current password', async () => {
    await renderPasswordForm('not the password');

    await pressButton('Save password');

    await expectText('That isn’t your current password.');
  });

  it('returns to Sign in when a password change gets a 401', async () => {
    await renderPasswordForm(owner.password);
    await owner.sendRequest('POST', '/auth/logout');

    await pressButton('Save password');

    await expectText('You’ve been signed out');
  });
});
