import { screen, waitFor } from '@testing-library/react-native';

import { MAX_SITE_PHOTO_COUNT } from '../../../src/domain/limits';
import { seedRecords, signUpOwnerWithJob } from '../../helpers/jobTeam';
import { buildJob, buildSitePhoto, JOB_ID } from '../../helpers/recordBuilders';
import { createServicesAtTime, renderApp } from '../../helpers/renderApp';
import { signUpMember } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  fillField,
  pressButton,
  pressButtons,
} from '../../helpers/userActions';

const JOB_URL = `/jobs/${JOB_ID}`;

const server = setUpTestServer();
let owner;
let services;

beforeEach(async () => {
  owner = await signUpOwnerWithJob(server, buildJob({ status: 'scheduled' }));
  services = createServicesAtTime(server, '2027-01-12T07:41:00Z');
});

function openApp(url = '/', account = owner) {
  return renderApp({ server, account, url, services });
}

describe('site photos', () => {
  function getViewerUrl({ id }) {
    return `/site-photos?jobId=${JOB_ID}&id=${id}`;
  }

  it('uploads a member’s photo and caption after reconnecting', async () => {
    const app = await openApp(JOB_URL, await signUpMember(server, owner));
    await app.setConnected(false);
    await pressButtons('Add photo', /^Take a photo/, /Waiting to upload/, 'Add caption');
    await fillField('Caption', 'Cavity at 4 m');
    await pressButton('Save caption');

    await app.setConnected(true);

    await expectServerRecords(owner, 'sitePhoto', [{ caption: 'Cavity at 4 m' }]);
    await waitFor(() => expect(screen.queryAllByText('Waiting to upload').length).toBe(0));
  });

  it('keeps a typed caption under Not saved when another phone deletes the photo', async () => {
    const sitePhoto = buildSitePhoto();
    await seedRecords(owner, 'saveSitePhoto', sitePhoto);
    const app = await openApp(getViewerUrl(sitePhoto));
    await pressButton('Add caption');
    await fillField('Caption', 'Cavity at 4 m');
    await owner.pushMutations({ type: 'deleteSitePhoto', payload: sitePhoto });
    await app.resumeApp();
    await screen.findByText('This photo is gone', { includeHiddenElements: true });

    await pressButton('Save caption');

    expect(await screen.findByText('1 change not saved')).toBeOnTheScreen();
  });

  it('links to Settings when camera permission is denied', async () => {
    services.photoPicker.setNextResult({ kind: 'denied' });
    await openApp(JOB_URL);

    await pressButtons('Add photo', /^Take a photo/, 'Open Settings');

    expect(services.linkOpener.openedUrls).toEqual(['app-settings:']);
  });

  it('states the limit instead of offering another photo', async () => {
    await seedRecords(
      owner,
      'saveSitePhoto',
      ...Array.from({ length: MAX_SITE_PHOTO_COUNT }, () => buildSitePhoto()),
    );

    await openApp(JOB_URL);

    expect(screen.getByText(/up to 20 photos/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
  });

  it('downloads a closed job’s photo on demand once the server has it', async () => {
    const sitePhoto = buildSitePhoto();
    await seedRecords(owner, 'saveSitePhoto', sitePhoto);
    await seedRecords(owner, 'setJobStatus', { id: JOB_ID, status: 'cancelled' });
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
    await seedRecords(owner, 'saveSitePhoto', newestPhoto, buildSitePhoto());
    await openApp(getViewerUrl(newestPhoto));

    await pressButton('Next photo');
    await screen.findByText('Photo 2 of 2');
    await pressButtons('More actions', 'Delete photo');
    await screen.findByText('Delete this photo?');
    await pressButton('Delete photo');

    await expectServerRecords(owner, 'sitePhoto', [{ id: newestPhoto.id }]);
  });

  it('offers a member no edit or delete of a teammate’s photo', async () => {
    const sitePhoto = buildSitePhoto();
    await seedRecords(owner, 'saveSitePhoto', sitePhoto);

    await openApp(getViewerUrl(sitePhoto), await signUpMember(server, owner));

    expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /caption|More actions/ })).not.toBeOnTheScreen();
  });
});
