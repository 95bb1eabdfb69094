import { waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { openPhotoStore } from '../../../src/stores/photoStore';
import { openUnsavedWorkStore } from '../../../src/stores/unsavedWorkStore';
import { drawSignature } from '../../helpers/drawSignature';
import { listSignOffMutations, signUpTeamWithJob } from '../../helpers/jobTeam';
import {
  ASSESSMENT_ID,
  buildClient,
  buildGearItem,
  buildSitePhoto,
  CREATION_TIME,
  GEAR_ID,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpUser } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectText,
  fillField,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);

const server = setUpTestServer();

describe('Not saved', () => {
  /** Opens the list without a team, holding a client and a site photo that a restore lost. */
  async function renderLostRecords() {
    const user = await signUpUser(server);
    const services = createFakeServices({ apiUrl: server.url });
    const photoStore = await openPhotoStore(services, user.userId);
    const photoId = await photoStore.getState().addPhoto(JPEG_BYTES);
    const recordByEntity = { client: buildClient(), sitePhoto: buildSitePhoto({ photoId }) };
    const entries = Object.entries(recordByEntity).map(([entity, record]) => ({
      id: record.id,
      occurredAt: CREATION_TIME,
      reasonCode: 'server_restored',
      content: { kind: 'record', change: { entity, id: record.id, record } },
      nameById: {},
    }));
    const store = await openUnsavedWorkStore(services.keyValueStorage, user.userId);
    await store.getState().addEntries(entries);
    return renderApp({ server, account: user, services, url: '/not-saved' });
  }

  it('explains a server restore and shows what it lost', async () => {
    await renderLostRecords();

    await expectText('The server was restored from a backup');
    await expectText('Mill House');
  });

  it('shares the photo of an entry', async () => {
    const { services } = await renderLostRecords();

    await pressButton('Share photo');

    expect(services.fileSharer.sharedPhotoUris).toEqual([expect.stringMatching(/\.jpg$/)]);
  });

  it('dismisses every entry after confirmation', async () => {
    await renderLostRecords();

    await pressButtons('Dismiss all', 'Dismiss for good');

    await expectText('Nothing to sort out');
  });
});

describe('a form whose record is deleted on another phone', () => {
  let owner;

  beforeEach(async () => {
    ({ owner } = await signUpTeamWithJob(server));
    await owner.pushMutations(
      { type: 'saveGearItem', payload: buildGearItem() },
      ...listSignOffMutations(),
    );
  });

  async function syncDeletions({ services, resumeApp }) {
    await owner.pushMutations(
      { type: 'deleteJob', payload: { id: JOB_ID } },
      { type: 'deleteGearItem', payload: { id: GEAR_ID } },
      { type: 'saveClient', payload: buildClient({ name: 'Sync marker' }) },
    );
    await resumeApp();
    // The form does not change, so only storage shows that the pull has finished.
    await waitFor(() =>
      expect([...services.keyValueStorage.storedValues.values()].join()).toContain('Sync marker'),
    );
  }

  it.each([
    ['Save job', `/job-edit?id=${JOB_ID}`, 'Scheduled', 'Description'],
    ['Save', `/tree-protection?jobId=${JOB_ID}`, 'Permit', 'Reference'],
    ['Save gear', `/gear-edit?id=${GEAR_ID}`, 'Rope', 'Service notes'],
    ['Save inspection', `/inspection-edit?gearId=${GEAR_ID}`, 'Monitor', 'Notes'],
  ])('lists its input as not saved after "%s"', async (saveLabel, url, choiceLabel, fieldLabel) => {
    const app = await renderApp({ server, account: owner, url });
    await pressControl('radio', choiceLabel);
    await fillField(fieldLabel, 'Typed text');
    await syncDeletions(app);

    await pressButtons(saveLabel, '1 change not saved');

    await expectText(/Typed text/);
  });

  it('lists a briefing signature as not saved', async () => {
    const url = `/briefing-signature?assessmentId=${ASSESSMENT_ID}`;
    const app = await renderApp({ server, account: owner, url });
    await pressControl('radio', 'Tom Reed');
    await drawSignature();
    await syncDeletions(app);

    await pressButtons('Save signature', '1 change not saved');

    await expectText('Briefing acknowledgement');
  });
});
