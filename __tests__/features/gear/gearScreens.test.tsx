import { randomUUID } from 'node:crypto';

import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { addDaysToDate, toLocalDate } from '../../../src/domain/dates';
import { listGearEntries } from '../../../src/features/gear/gearEntries';
import { buildGearItem, buildInspection, GEAR_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { createTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  fillField,
  pressButton,
  pressControl,
} from '../../helpers/userActions';

const GEAR_URL = `/gear/${GEAR_ID}`;
const CURRENT_DATE = toLocalDate(new Date());

let server;
let owner;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await signUpOwner(server);
  await seedGear({});
});

/** Each item is due in 10 days. */
function seedGear(...fieldsOfItems) {
  const firstUseDate = addDaysToDate(CURRENT_DATE, -170);
  const payloads = fieldsOfItems.map((fields) => buildGearItem({ firstUseDate, ...fields }));
  return owner.pushMutations(...payloads.map((payload) => ({ type: 'saveGearItem', payload })));
}

async function seedFailure(notes, gearId = GEAR_ID) {
  const payload = buildInspection({
    gearId,
    result: 'fail',
    notes,
    date: CURRENT_DATE,
    inspectorId: null,
  });
  await owner.pushMutations({ type: 'addGearInspection', payload });
}

function expectServerEntries(expectedEntries) {
  return waitFor(async () => {
    expect(listGearEntries(await owner.pullRecords(), CURRENT_DATE)).toMatchObject(expectedEntries);
  });
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

/** `pressControl` would await the handler, which only resolves once its dialog is answered. */
async function openConfirmation(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function startBatch() {
  const app = await renderApp({ server, account: owner, url: '/batch-inspection' });
  await pressButtons(/^All gear/, 'Start inspection');
  return app;
}

async function failItem() {
  await pressControl('radio', /^Fail:/);
  await fillField('What did you find?', 'Core exposed');
  await pressButton('Fail and quarantine');
}

describe('gear register', () => {
  it('adds an item to an existing kit', async () => {
    await seedGear({ kitName: 'Rescue kit' });
    await renderApp({ server, account: owner, url: '/gear' });

    await pressButton('Add gear');
    await fillField('Name', 'Oval');
    await pressControl('radio', 'Carabiner');
    await pressControl('radio', 'Rescue kit');
    await pressButton('Save gear');

    expect(await screen.findByText('Carabiners · 1')).toBeOnTheScreen();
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

    await expectServerEntries(expectedEntries);
  });

  it('lets a member log a service but not change the item', async () => {
    await renderApp({ server, account: await signUpMember(server, owner), url: GEAR_URL });
    await pressButton('More actions');
    expect(screen.queryByText(/(Edit|Retire|Delete) gear|Add another/)).not.toBeOnTheScreen();

    await pressButton('Log a service');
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
    await seedGear({ id: lanyardId, name: 'Lanyard' }, { id: randomUUID(), name: 'Spare line' });
    await seedFailure('Core exposed');
    await seedFailure('Stitching cut', lanyardId);
    await renderApp({ server, account: owner, url: '/gear' });
    await pressButtons('Kit: All gear', /^Mine/);
    await fireEventAsync.press(screen.getByLabelText('Home'));

    await pressButton('Do not use: 2 quarantined items');

    expect(await screen.findByText('Ropes · 2')).toBeOnTheScreen();
  });

  it('shares the inspection record of one kit', async () => {
    await seedGear({ id: randomUUID(), name: 'Descender', kitName: 'Rescue kit' });
    const { services } = await renderApp({ server, account: owner, url: '/gear' });

    await pressButtons('Export or import', /^Kit inspection record/, /^Rescue kit/);

    await waitFor(() => expect(services.fileSharer.sharedFiles[0].text).toContain('Descender'));
    expect(services.fileSharer.sharedFiles[0].text).not.toContain('Climbing line');
  });
});

describe('inspection form', () => {
  it('releases the failure that it shows', async () => {
    await seedFailure('Gate sticks');
    await renderApp({ server, account: owner, url: GEAR_URL });
    await pressButton('Add inspection');

    await pressControl('radio', 'Pass');
    expect(screen.getByText(/This pass clears:.*Gate sticks/s)).toBeOnTheScreen();
    await pressButton('Save inspection');

    expect(await screen.findByText(/Cleared 1 fail/)).toBeOnTheScreen();
    await expectServerEntries([{ status: 'ok' }]);
  });

  it('does not release a failure that arrives while it is open', async () => {
    await seedFailure('Gate sticks');
    const app = await renderApp({
      server,
      account: owner,
      url: `/inspection-edit?gearId=${GEAR_ID}`,
    });
    await pressControl('radio', 'Pass');

    await seedFailure('Cracked');
    await app.resumeApp();
    await screen.findByText('It stays quarantined');
    await pressButton('Save inspection');

    await expectServerEntries([{ unresolvedFailures: [{ notes: 'Cracked' }] }]);
  });
});

describe('batch inspection', () => {
  it('queues a fail before Finish', async () => {
    await startBatch();

    await failItem();

    await expectServerEntries([{ status: 'quarantined' }]);
  });

  it('resumes an unsent draft from the Gear list after a restart', async () => {
    const { services, closeApp } = await startBatch();
    await pressControl('radio', /^Pass:/);
    await closeApp();
    await renderApp({ server, services, url: '/gear' });
    await expectServerRecords(owner, 'gearInspection', []);

    await pressButtons('Carry on inspecting', 'Finish');

    await expectServerEntries([{ status: 'ok' }]);
    expect(screen.queryByText('Batch inspection not finished')).not.toBeOnTheScreen();
  });

  it('records nothing for a pass that was undone', async () => {
    await seedGear({ id: randomUUID(), name: 'Lanyard' });
    await startBatch();
    for (const name of [/^Pass: Climbing/, 'Pass: Lanyard', 'Pass: Lanyard']) {
      await pressControl('radio', name);
    }

    await openConfirmation('button', 'Finish');
    await pressButton('Finish anyway');

    await expectServerRecords(owner, 'gearInspection', [{ gearId: GEAR_ID }]);
  });

  it('keeps a Monitor note when Pass is tapped by mistake', async () => {
    await startBatch();
    await pressControl('radio', /^Monitor:/);
    await fillField('What did you find?', 'Glazing');
    await pressButton('Save note');

    await openConfirmation('radio', /^Pass:/);
    await pressButtons('Keep Monitor', 'Finish');

    await expectServerRecords(owner, 'gearInspection', [{ result: 'monitor', notes: 'Glazing' }]);
  });

  it('releases only the failures that the confirmation showed', async () => {
    await seedFailure('Gate sticks');
    const app = await startBatch();
    await openConfirmation('radio', /^Pass:/);
    await pressButton('Pass and release');

    await seedFailure('Cracked');
    await app.resumeApp();
    await screen.findByText('Stays quarantined');
    await pressButton('Finish');

    await expectServerEntries([{ unresolvedFailures: [{ notes: 'Cracked' }] }]);
  });

  it('inspects 80 items offline in at most 90 taps, and a second device agrees', async () => {
    const names = Array.from({ length: 79 }, (_, index) => `Sling ${index + 1}`);
    await seedGear(...names.map((name) => ({ id: randomUUID(), name })));
    const app = await renderApp({ server, account: owner, url: '/gear' });
    await app.setConnected(false);
    let tapCount = 0;

    async function tapElement(query) {
      tapCount += 1;
      await fireEventAsync.press(await query);
    }

    async function expectListStatuses() {
      expect(await screen.findByText('OK 79')).toBeOnTheScreen();
      expect(screen.getByText('Quarantined 1')).toBeOnTheScreen();
      expect(screen.getByText('Core exposed')).toBeOnTheScreen();
    }

    await tapElement(screen.findByLabelText('Inspect gear'));
    for (const text of ['Batch inspection', 'Everything due', 'Start inspection']) {
      await tapElement(screen.findByText(text));
    }
    await tapElement(screen.findByLabelText('Fail: Climbing line 45 m'));
    await tapElement(screen.findByLabelText('What did you find?'));
    await fillField('What did you find?', 'Core exposed');
    await tapElement(screen.findByText('Fail and quarantine'));
    for (const [index, name] of names.entries()) {
      const passButton = await screen.findByLabelText(`Pass: ${name}`);
      await tapElement(passButton);
      // Under Jest, FlashList measures each row as 60 dp and renders only those near the offset.
      if (index % 16 === 15) {
        await fireEventAsync.scroll(passButton, {
          nativeEvent: { contentOffset: { x: 0, y: index * 60 } },
        });
      }
    }
    await tapElement(screen.findByText('Finish'));

    expect(tapCount).toBeLessThanOrEqual(90);
    await expectListStatuses();
    await app.setConnected(true);
    await expectServerEntries([{ status: 'quarantined' }, ...names.map(() => ({ status: 'ok' }))]);
    await app.closeApp();
    await renderApp({ server, account: await signUpMember(server, owner), url: '/gear' });
    await expectListStatuses();
  });
});

describe('pre-use check', () => {
  beforeEach(async () => {
    const member = await signUpMember(server, owner);
    await seedGear({ issuedToId: member.memberId }, { id: randomUUID(), name: 'Spare line' });
    await renderApp({ server, account: member, url: '/gear' });
    await pressButton('Pre-use check');
  });

  it('records a pass on the member’s own gear without moving its due date', async () => {
    await pressControl('radio', /^Pass:/);
    await pressButton('Finish');

    await expectServerRecords(owner, 'gearInspection', [{ gearId: GEAR_ID, kind: 'pre_use' }]);
    expect(await screen.findByText('Due soon 2')).toBeOnTheScreen();
  });

  it('quarantines a failed item at once', async () => {
    await failItem();

    await expectServerEntries([{ status: 'quarantined' }, { status: 'due_soon' }]);
  });
});
