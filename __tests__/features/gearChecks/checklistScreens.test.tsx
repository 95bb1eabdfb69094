import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen } from '@testing-library/react-native';

import { expectServerEntries, seedFailure, seedGear } from '../../helpers/gearRecords';
import { GEAR_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import { setUpTextRenderSpy } from '../../helpers/textRenderSpy';
import {
  expectServerRecords,
  expectText,
  fillField,
  openConfirmation,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
  await seedGear(owner, {});
});

async function startBatch(account = owner) {
  const app = await renderApp({ server, account, url: '/batch-inspection' });
  await pressButtons(/^All gear/, 'Start inspection');
  return app;
}

async function saveMonitorNote() {
  await pressControl('radio', /^Monitor:/);
  await fillField('What did you find?', 'Glazing');
  await pressButton('Save note');
}

async function failItem() {
  await pressControl('radio', /^Fail:/);
  await fillField('What did you find?', 'Core exposed');
  await pressButton('Fail and quarantine');
}

describe('batch inspection', () => {
  it('queues a fail before Finish', async () => {
    await startBatch();

    await failItem();

    await expectServerEntries(owner, [{ status: 'quarantined' }]);
  });

  it('resumes an unsent draft from the Gear list after a restart', async () => {
    const { services, closeApp } = await startBatch();
    await pressControl('radio', /^Pass:/);
    await closeApp();
    await renderApp({ server, services, url: '/gear' });
    await expectServerRecords(owner, 'gearInspection', []);

    await pressButtons('Carry on inspecting', 'Finish');

    await expectServerEntries(owner, [{ status: 'ok' }]);
    expect(screen.queryByText('Batch inspection not finished')).not.toBeOnTheScreen();
  });

  it('records nothing for a pass that was undone', async () => {
    await seedGear(owner, { id: randomUUID(), name: 'Lanyard' });
    await startBatch();
    for (const name of [/^Pass: Climbing/, 'Pass: Lanyard', 'Pass: Lanyard']) {
      await pressControl('radio', name);
    }

    await openConfirmation('button', 'Finish');
    await pressButton('Finish anyway');

    await expectServerRecords(owner, 'gearInspection', [{ gearId: GEAR_ID }]);
  });

  it('lists the results of a draft as not saved after a removal from the team', async () => {
    const member = await signUpMember(server, owner);
    const app = await startBatch(member);
    await saveMonitorNote();

    await owner.sendRequest('DELETE', `/members/${member.memberId}`);
    await app.resumeApp();

    await pressButton('See what wasn’t saved');
    await expectText('Glazing');
  });

  it('lists the result of an item that another phone deleted as not saved', async () => {
    const app = await startBatch();
    await saveMonitorNote();
    await owner.pushMutations({ type: 'deleteGearItem', payload: { id: GEAR_ID } });
    await app.resumeApp();
    await expectText('0 of 0 checked');

    await pressButtons('Finish', '1 change not saved');

    await expectText('Glazing');
  });

  it('keeps a Monitor note when Pass is tapped by mistake', async () => {
    await startBatch();
    await saveMonitorNote();

    await openConfirmation('radio', /^Pass:/);
    await pressButtons('Keep Monitor', 'Finish');

    await expectServerRecords(owner, 'gearInspection', [{ result: 'monitor', notes: 'Glazing' }]);
  });

  it('releases only the failures that the confirmation showed', async () => {
    await seedFailure(owner, 'Gate sticks');
    const app = await startBatch();
    await openConfirmation('radio', /^Pass:/);
    await pressButton('Pass and release');

    await seedFailure(owner, 'Cracked');
    await app.resumeApp();
    await screen.findByText('Stays quarantined');
    await pressButton('Finish');

    await expectServerEntries(owner, [{ unresolvedFailures: [{ notes: 'Cracked' }] }]);
  });

  it('inspects 80 items offline in at most 90 taps, and a second device agrees', async () => {
    const names = Array.from({ length: 79 }, (_, index) => `Sling ${index + 1}`);
    await seedGear(owner, ...names.map((name) => ({ id: randomUUID(), name })));
    const app = await renderApp({ server, account: owner, url: '/gear' });
    await app.setConnected(false);
    let tapCount = 0;

    async function tapElement(query) {
      tapCount += 1;
      await fireEventAsync.press(await query);
    }

    async function expectListStatuses() {
      await expectText('OK 79');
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
    await expectServerEntries(owner, [
      { status: 'quarantined' },
      ...names.map(() => ({ status: 'ok' })),
    ]);
    await app.closeApp();
    await renderApp({ server, account: await signUpMember(server, owner), url: '/gear' });
    await expectListStatuses();
  });
});

describe('pre-use check', () => {
  beforeEach(async () => {
    const member = await signUpMember(server, owner);
    await seedGear(
      owner,
      { issuedToId: member.memberId },
      { id: randomUUID(), name: 'Spare line' },
    );
    await renderApp({ server, account: member, url: '/gear' });
    await pressButton('Pre-use check');
  });

  it('records a pass on the member’s own gear without moving its due date', async () => {
    await pressControl('radio', /^Pass:/);
    await pressButton('Finish');

    await expectServerRecords(owner, 'gearInspection', [{ gearId: GEAR_ID, kind: 'pre_use' }]);
    await expectText('Due soon 2');
  });

  it('quarantines a failed item at once', async () => {
    await failItem();

    await expectServerEntries(owner, [{ status: 'quarantined' }, { status: 'due_soon' }]);
  });
});

describe('choosing a result', () => {
  const { clearRenderedTexts, listRenderedTexts } = setUpTextRenderSpy();

  it('renders the label of only the pressed button again', async () => {
    await seedGear(owner, { id: randomUUID(), name: 'Sling' });
    await startBatch();
    await expectText('0 of 2 checked');
    clearRenderedTexts();

    await pressControl('radio', 'Pass: Sling');
    await expectText('1 of 2 checked');

    expect(listRenderedTexts(/^(Pass|Monitor|Fail)$/)).toEqual(['Pass']);
  });
});
