import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { expectServerEntries, seedFailure, seedGear } from '../../helpers/gearRecords';
import { buildGearItem, GEAR_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  fillField,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const GEAR_URL = `/gear/${GEAR_ID}`;

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
  await seedGear(owner, {});
});

describe('gear register', () => {
  it('adds an item to an existing kit', async () => {
    await seedGear(owner, { kitName: 'Rescue kit' });
    await renderApp({ server, account: owner, url: '/gear' });

    await pressButton('Add gear');
    await fillField('Name', 'Oval');
    await pressControl('radio', 'Carabiner');
    await pressControl('radio', 'Rescue kit');
    await pressButton('Save gear');

    await expectText('Carabiners · 1');
    await expectServerRecords(owner, 'gearItem', [{}, { name: 'Oval', kitName: 'Rescue kit' }]);
  });

  it('adds several copies in a row and points out a repeated serial', async () => {
    await renderApp({ server, account: owner, url: GEAR_URL });
    await pressButtons('More actions', 'Add another like this');
    await pressControl('checkbox', 'Add another after this one');
    await fillField('Serial number', 'R-2');
    await pressButton('Save gear');

    await fillField('Serial number', 'r2');

    expect(screen.getByText(/Climbing line 45 m already has this serial/)).toBeOnTheScreen();
  });

  it.each([
    ['Retire gear', [{ status: 'retired' }]],
    ['Delete gear', []],
  ])('applies "%s" after confirmation', async (action, expectedEntries) => {
    await renderApp({ server, account: owner, url: GEAR_URL });

    await pressButtons('More actions', action, action);

    await expectServerEntries(owner, expectedEntries);
  });

  it('offers a member no action that changes the item', async () => {
    await renderApp({ server, account: await signUpMember(server, owner), url: GEAR_URL });

    await pressButton('More actions');

    expect(screen.queryByText(/(Edit|Retire|Delete) gear|Add another/)).not.toBeOnTheScreen();
  });

  it('keeps a typed service under Not saved when another phone deletes the item', async () => {
    const payload = buildGearItem({ id: randomUUID() });
    await owner.pushMutations({ type: 'saveGearItem', payload });
    const app = await renderApp({ server, account: owner, url: `/gear/${payload.id}` });
    await pressButtons('More actions', 'Log a service');
    await fillField('What was done', 'Washed');
    await owner.pushMutations({ type: 'deleteGearItem', payload });
    await app.resumeApp();
    await screen.findByText('This gear is gone', { includeHiddenElements: true });

    await pressButton('Save service');

    expect(await screen.findByText('1 change not saved')).toBeOnTheScreen();
  });

  it('lets a member log a service', async () => {
    await renderApp({ server, account: await signUpMember(server, owner), url: GEAR_URL });

    await pressButtons('More actions', 'Log a service');
    await fillField('What was done', 'Washed');
    await pressButton('Save service');

    await expectServerRecords(owner, 'gearService', [{ servicedBy: 'Tom Reed', notes: 'Washed' }]);
  });

  it.each([
    ['the register as a PDF', '/gear', ['Export or import', /^Inspection record/], /\.pdf$/],
    ['the register as a CSV file', '/gear', ['Export or import', /^Gear register/], /\.csv$/],
    ['one item as a PDF', GEAR_URL, ['Inspection record (PDF)'], /\.pdf$/],
  ])('shares %s', async (_, url, buttonNames, expectedFileName) => {
    const { services } = await renderApp({ server, account: owner, url });

    await pressButtons(...buttonNames);

    await waitFor(() => expect(services.fileSharer.sharedFiles).toHaveLength(1));
    expect(services.fileSharer.sharedFiles[0]).toMatchObject({
      fileName: expect.stringMatching(expectedFileName),
      text: expect.stringContaining('Climbing line 45 m'),
    });
  });

  it('replaces its filters when opened from the quarantine warning on Home', async () => {
    const lanyardId = randomUUID();
    await seedGear(
      owner,
      { id: lanyardId, name: 'Lanyard' },
      { id: randomUUID(), name: 'Spare line' },
    );
    await seedFailure(owner, 'Core exposed');
    await seedFailure(owner, 'Stitching cut', lanyardId);
    await renderApp({ server, account: owner, url: '/gear' });
    await pressButtons('Kit: All gear', /^Mine/);
    await fireEventAsync.press(screen.getByLabelText('Home'));

    await pressButton('Do not use: 2 quarantined items');

    await expectText('Ropes · 2');
  });

  it('shares the inspection record of one kit', async () => {
    await seedGear(owner, { id: randomUUID(), name: 'Descender', kitName: 'Rescue kit' });
    const { services } = await renderApp({ server, account: owner, url: '/gear' });

    await pressButtons('Export or import', /^Kit inspection record/, /^Rescue kit/);

    await waitFor(() => expect(services.fileSharer.sharedFiles[0].text).toContain('Descender'));
    expect(services.fileSharer.sharedFiles[0].text).not.toContain('Climbing line');
  });
});

describe('gear photo', () => {
  it('blocks Save until it is resized', async () => {
    const { services } = await renderApp({ server, account: owner, url: GEAR_URL });
    jest.spyOn(services.photoPicker, 'pickPhoto').mockReturnValue(new Promise(() => {}));

    await pressButtons('Edit details', 'Add photo', /^Take a photo/, 'Save gear');

    await expectText(/The photo isn’t ready yet/);
    expect(screen.getByRole('button', { name: 'Save gear' })).toBeOnTheScreen();
  });

  it('is marked as waiting to upload while offline', async () => {
    const app = await renderApp({ server, account: owner, url: GEAR_URL });
    await app.setConnected(false);
    await pressButtons('Edit details', 'Add photo', /^Take a photo/);
    await screen.findByText('Change photo');

    await pressButton('Save gear');

    await expectText('Waiting to upload');
  });
});

describe('inspection form', () => {
  it('releases the failure that it shows', async () => {
    await seedFailure(owner, 'Gate sticks');
    await renderApp({ server, account: owner, url: GEAR_URL });
    await pressButton('Add inspection');

    await pressControl('radio', 'Pass');
    expect(screen.getByText(/This pass clears:.*Gate sticks/s)).toBeOnTheScreen();
    await pressButton('Save inspection');

    await expectText(/Cleared 1 fail/);
    await expectServerEntries(owner, [{ status: 'ok' }]);
  });

  it('does not release a failure that arrives while it is open', async () => {
    await seedFailure(owner, 'Gate sticks');
    const app = await renderApp({
      server,
      account: owner,
      url: `/inspection-edit?gearId=${GEAR_ID}`,
    });
    await pressControl('radio', 'Pass');

    await seedFailure(owner, 'Cracked');
    await app.resumeApp();
    await screen.findByText('It stays quarantined');
    await pressButton('Save inspection');

    await expectServerEntries(owner, [{ unresolvedFailures: [{ notes: 'Cracked' }] }]);
  });
});
