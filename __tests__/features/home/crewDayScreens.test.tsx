import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { MAX_SITE_PHOTO_COUNT } from '../../../src/domain/limits';
import {
  ASSESSMENT_ID,
  buildAppointment,
  buildClient,
  buildGearItem,
  buildJob,
  buildSitePhoto,
  buildTask,
  CREATION_TIME,
  GEAR_ID,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { createTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  fillField,
  pressButton,
  pressControl,
} from '../../helpers/userActions';

const JOB_URL = `/jobs/${JOB_ID}`;

let server;
let owner;
let services;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await signUpOwner(server);
  await seedRecords('saveClient', buildClient());
  await seedRecords('saveJob', buildJob({ status: 'scheduled' }));
  services = createFakeServices({ apiUrl: server.url });
  services.clock.setCurrentTime('2027-01-12T07:41:00Z');
});

function seedRecords(type, ...payloads) {
  return owner.pushMutations(...payloads.map((payload) => ({ type, payload })));
}

function openApp(url = '/', account = owner) {
  return renderApp({ server, account, url, services });
}

describe('Home', () => {
  async function seedDateDependentRecords() {
    await seedRecords('saveAppointment', buildAppointment());
    await seedRecords(
      'saveGearItem',
      buildGearItem({ firstUseDate: '2027-01-01', inspectionIntervalDays: 10 }),
    );
  }

  async function expectNextDayContent() {
    expect(await screen.findByText('Next · Work · 08:00–14:00')).toBeOnTheScreen();
    expect(screen.getByText(/^Tuesday,? 12 January$/)).toBeOnTheScreen();
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  }

  it('updates at midnight while it stays open', async () => {
    await seedDateDependentRecords();
    services.clock.setCurrentTime('2027-01-11T23:59:59.800Z');
    await openApp();
    expect(screen.getByText('Due soon')).toBeOnTheScreen();

    services.clock.setCurrentTime('2027-01-12T00:00:00Z');

    await expectNextDayContent();
  });

  it('updates on return from the background', async () => {
    await seedDateDependentRecords();
    services.clock.setCurrentTime('2027-01-11T18:00:00Z');
    const app = await openApp();
    expect(screen.getByText('Next up: tomorrow')).toBeOnTheScreen();

    services.clock.setCurrentTime('2027-01-12T07:00:00Z');
    await app.resumeApp();

    await expectNextDayContent();
  });

  it('marks a task done from the second page of overdue tasks', async () => {
    const tasks = [1, 2, 3, 4, 5].map((day) =>
      buildTask({ title: `Task ${day}`, dueAt: `2027-01-0${day}T16:00:00Z` }),
    );
    await seedRecords('saveTask', ...tasks);
    await openApp();

    await pressButton('Show more overdue tasks');
    await pressControl('checkbox', 'Task 5');

    expect(
      await screen.findByRole('checkbox', { name: 'Task 5', checked: true }),
    ).toBeOnTheScreen();
  });

  it('starts the risk assessment that the featured job lacks', async () => {
    await seedRecords('saveAppointment', buildAppointment());
    await openApp();

    await pressButton('Start risk assessment');

    await expectServerRecords(owner, 'assessment', [{ jobId: JOB_ID, status: 'draft' }]);
  });

  it('offers the emergency card once the featured job is started', async () => {
    await seedRecords('saveAppointment', buildAppointment());
    await seedRecords('startAssessment', { jobId: JOB_ID });
    await seedRecords('signAssessment', {
      id: ASSESSMENT_ID,
      signedAt: CREATION_TIME,
      hazards: [],
    });
    await openApp();
    expect(screen.queryByRole('button', { name: 'Emergency card' })).not.toBeOnTheScreen();

    await pressButton('Start work');

    expect(await screen.findByRole('button', { name: 'Emergency card' })).toBeOnTheScreen();
  });

  it('offers a member of an empty team no create button', async () => {
    await seedRecords('deleteJob', { id: JOB_ID });

    await openApp('/', await signUpMember(server, owner));

    expect(screen.getByText('You’re on the team')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).not.toBeOnTheScreen();
  });
});

describe('reminders', () => {
  beforeEach(() => seedRecords('saveAppointment', buildAppointment({ reminderMinutes: 15 })));

  function expectScheduledCount(expectedCount) {
    return waitFor(() =>
      expect(services.notificationScheduler.getScheduledNotifications()).toHaveLength(
        expectedCount,
      ),
    );
  }

  it('links to Settings after permission is denied at first use', async () => {
    services.notificationScheduler.setPermissionAnswer('denied');
    await openApp(`/appointment-edit?jobId=${JOB_ID}`);

    await pressControl('radio', '1 day');
    await pressButton('Turn on alerts');
    await pressButton('Open Settings');

    expect(screen.getByRole('radio', { name: '1 day' })).toBeChecked();
    expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('schedules after alerts are turned on from Home', async () => {
    await openApp();

    await pressButton('Turn on alerts');

    await expectScheduledCount(1);
    expect(screen.queryByText('Alerts are off')).not.toBeOnTheScreen();
  });

  it.each([
    ['the session ends', (member) => member.request('POST', '/auth/logout')],
    ['the member is removed', (member) => owner.request('DELETE', `/members/${member.memberId}`)],
  ])('cancels every notification when %s', async (_, revokeAccess) => {
    const member = await signUpMember(server, owner);
    services.notificationScheduler.setPermissionStatus('granted');
    const app = await openApp('/', member);
    await expectScheduledCount(1);

    await revokeAccess(member);
    await app.resumeApp();

    await expectScheduledCount(0);
  });

  it('cancels every notification on sign-out', async () => {
    services.notificationScheduler.setPermissionStatus('granted');
    await openApp('/settings');
    await expectScheduledCount(1);

    // `pressButton` would wait for the handler, which settles only after the dialog is answered.
    fireEvent.press(screen.getByRole('button', { name: /^Sign out/ }));
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await expectScheduledCount(0);
  });

  it('opens the job whose notification launched the app, with Home behind it', async () => {
    await (await openApp()).closeApp();
    services.notificationScheduler.setLaunchTap({ screen: 'job', id: JOB_ID });

    await openApp();
    await screen.findByRole('heading', { name: 'Crown reduction' });
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Oak Crew' })).toBeOnTheScreen();
  });

  it('opens the gear item of a notification tapped while the app runs', async () => {
    await seedRecords('saveGearItem', buildGearItem());
    await openApp();

    await act(async () =>
      services.notificationScheduler.simulateTap({ screen: 'gearItem', id: GEAR_ID }),
    );

    expect(await screen.findByRole('button', { name: 'Add inspection' })).toBeOnTheScreen();
  });
});

describe('Schedule', () => {
  it('exports only the member’s appointments under Mine', async () => {
    const member = await signUpMember(server, owner);
    const ownAppointment = buildAppointment({ crewMemberIds: [member.memberId] });
    await seedRecords('saveAppointment', buildAppointment(), ownAppointment);
    await openApp('/schedule', member);

    await pressControl('radio', 'Mine');
    await pressButton('Export upcoming appointments');

    await waitFor(() => expect(services.fileSharer.sharedFiles).toHaveLength(1));
    expect(services.fileSharer.sharedFiles[0].text.match(/UID:.*/g)).toEqual([
      `UID:${ownAppointment.id}`,
    ]);
  });

  it('starts a new appointment on the selected date', async () => {
    await openApp('/schedule');

    await pressButton('Next month');
    await pressControl('radio', / 17 February/);
    await pressButton('Add appointment');

    expect(await screen.findByRole('button', { name: /^Start.*17 Feb/ })).toBeOnTheScreen();
  });
});

describe('site photos', () => {
  function getViewerUrl({ id }) {
    return `/site-photos?jobId=${JOB_ID}&id=${id}`;
  }

  it('uploads a member’s photo and caption after reconnecting', async () => {
    const app = await openApp(JOB_URL, await signUpMember(server, owner));
    await app.setConnected(false);
    await pressButton('Add photo');
    await pressButton(/^Take a photo/);
    await pressButton(/Waiting to upload/);
    await pressButton('Add caption');
    await fillField('Caption', 'Cavity at 4 m');
    await pressButton('Save caption');

    await app.setConnected(true);

    await expectServerRecords(owner, 'sitePhoto', [{ caption: 'Cavity at 4 m' }]);
    await waitFor(() => expect(screen.queryAllByText('Waiting to upload').length).toBe(0));
  });

  it('links to Settings when camera permission is denied', async () => {
    services.photoPicker.setNextResult({ kind: 'denied' });
    await openApp(JOB_URL);

    await pressButton('Add photo');
    await pressButton(/^Take a photo/);
    await pressButton('Open Settings');

    expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('states the limit instead of offering another photo', async () => {
    await seedRecords(
      'saveSitePhoto',
      ...Array.from({ length: MAX_SITE_PHOTO_COUNT }, () => buildSitePhoto()),
    );

    await openApp(JOB_URL);

    expect(screen.getByText(/up to 20 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
  });

  it('downloads a closed job’s photo on demand once the server has it', async () => {
    const sitePhoto = buildSitePhoto();
    await seedRecords('saveSitePhoto', sitePhoto);
    await seedRecords('setJobStatus', { id: JOB_ID, status: 'cancelled' });
    const app = await openApp(getViewerUrl(sitePhoto));
    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();

    const { jpegBytes } = await services.photoPicker.pickPhoto('camera');
    await services.apiClient.uploadPhoto(owner, sitePhoto.photoId, jpegBytes);
    services.clock.setCurrentTime('2027-01-12T07:42:00Z');
    await app.resumeApp();

    await waitFor(() => expect(screen.queryAllByText('Not on this phone yet').length).toBe(0));
  });

  it('deletes the visible photo after a page change', async () => {
    const newestPhoto = buildSitePhoto({ takenAt: '2027-01-02T09:00:00Z' });
    await seedRecords('saveSitePhoto', newestPhoto, buildSitePhoto());
    await openApp(getViewerUrl(newestPhoto));

    await pressButton('Next photo');
    await screen.findByText('Photo 2 of 2');
    await pressButton('More actions');
    await pressButton('Delete photo');
    await screen.findByText('Delete this photo?');
    await pressButton('Delete photo');

    await expectServerRecords(owner, 'sitePhoto', [{ id: newestPhoto.id }]);
  });

  it('offers a member no edit or delete of a teammate’s photo', async () => {
    const sitePhoto = buildSitePhoto();
    await seedRecords('saveSitePhoto', sitePhoto);

    await openApp(getViewerUrl(sitePhoto), await signUpMember(server, owner));

    expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /caption|More actions/ })).not.toBeOnTheScreen();
  });
});
