import { randomUUID } from 'node:crypto';

import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getAssessmentId } from '../../../src/domain/rules/assessmentRevisions';
import { rateHazard, startHazard } from '../../helpers/hazardActions';
import {
  ASSESSMENT_ID,
  buildClient,
  buildHazard,
  buildHazardReport,
  buildJob,
  CREATION_TIME,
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

let server;
let owner;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await signUpOwner(server);
  await owner.pushMutations({ type: 'saveClient', payload: buildClient() });
  await seedDraft(buildJob({ siteLat: 52.3676, siteLng: -2.7139 }));
});

function seedDraft(job) {
  return owner.pushMutations(
    { type: 'saveJob', payload: job },
    { type: 'startAssessment', payload: { jobId: job.id } },
  );
}

function signOnServer(fields = {}) {
  const payload = { id: ASSESSMENT_ID, signedAt: CREATION_TIME, hazards: [], ...fields };
  return owner.pushMutations({ type: 'signAssessment', payload });
}

function openAssessment(account = owner) {
  return renderApp({ server, account, url: `/assessments/${ASSESSMENT_ID}` });
}

describe('draft assessment', () => {
  it('completes and signs a typical assessment in at most 40 taps with no typing', async () => {
    const details = {
      emergencyPlan: 'Meet at the gate',
      hospital: 'Hereford',
      rescueClimberId: owner.memberId,
    };
    const earlierJob = buildJob({ id: randomUUID() });
    await seedDraft(earlierJob);
    await signOnServer({ id: getAssessmentId(earlierJob.id, 1), ...details });
    const { services } = await openAssessment();
    const pressSpy = jest.spyOn(fireEventAsync, 'press');

    for (const [groupLabel, description, ...controls] of [
      ['Public access', 'Footpath or open site', 'Signs on every approach', 'Lookout posted'],
      ['Tree condition', 'Deadwood or hangers', 'Cleared first', 'Nobody works underneath'],
      ['Ground', 'Soft or sloping ground', 'Pads under outriggers', 'Wheels chocked'],
      ['Equipment', 'Chainsaw', 'Trained operators only', 'Both hands on the saw'],
    ]) {
      await startHazard(groupLabel, description);
      for (const control of controls) await pressControl('checkbox', control);
      await pressButton('Save hazard');
    }
    for (const groupLabel of ['Overhead power lines', 'Weather', 'Wildlife'])
      await pressButton(`None here: ${groupLabel}`);
    await pressButton('Use these details');
    await pressControl('checkbox', 'Dry');
    await pressButton('Sign off');
    await pressButton('Sign and lock');

    expect(await screen.findByText('Signed off and locked')).toBeOnTheScreen();
    expect(screen.getByText('7 of 7 groups checked')).toBeOnTheScreen();
    expect(pressSpy).toHaveBeenCalled();
    expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(40);
    expect(services.haptics.playedEffects.at(-1)).toBe('success');
    await expectServerRecords(owner, 'assessment', [
      { jobId: earlierJob.id },
      { status: 'signed', weather: 'Dry', ...details },
    ]);
    await expectServerRecords(
      owner,
      'hazard',
      Array(4).fill({ controls: expect.stringContaining('\n') }),
    );
  });

  it('rejects sign-off and opens the hazard that has no controls', async () => {
    const { services } = await openAssessment();
    await startHazard('Equipment', 'Chipper');
    await pressButton('Save hazard');

    await pressButton('Sign off');

    expect(
      screen.getByText('“Chipper” scores 16 High and has no control measures.'),
    ).toBeOnTheScreen();
    expect(services.haptics.playedEffects.at(-1)).toBe('warning');
    await pressButton('Add controls');
    expect(await screen.findByRole('checkbox', { name: 'Push stick used' })).not.toBeChecked();
  });

  it('signs text that is still being typed', async () => {
    await openAssessment();
    await fillField('Nearest hospital', 'Hereford');

    await pressButton('Sign off');
    await pressButton('Sign and lock');

    await expectServerRecords(owner, 'assessment', [{ status: 'signed', hospital: 'Hereford' }]);
  });

  it('saves a member’s text on leaving, and offers them no sign-off', async () => {
    await openAssessment(await signUpMember(server, owner));
    expect(screen.queryByRole('button', { name: 'Sign off' })).not.toBeOnTheScreen();
    await fillField('Emergency plan', 'Meet at the gate');

    await pressButton('Done');

    await expectServerRecords(owner, 'assessment', [{ emergencyPlan: 'Meet at the gate' }]);
    expect(screen.queryByLabelText('Emergency plan')).not.toBeOnTheScreen();
  });

  it('asks before leaving with text that the phone cannot store', async () => {
    const { services } = await openAssessment();
    services.keyValueStorage.setWritesFailing(true);
    await fillField('Nearest hospital', 'Hereford');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Nearest hospital')).toHaveDisplayValue('Hereford');
  });

  it('lists typed text as not saved when another phone signs first', async () => {
    const app = await openAssessment();
    await app.setConnected(false);
    await signOnServer();
    await fillField('Nearest hospital', 'Hereford');

    await app.setConnected(true);
    await pressButton(/not saved/i);

    expect(await screen.findByText(/Hereford/)).toBeOnTheScreen();
  });

  it('saves a hazard as a report when another phone signs during the edit', async () => {
    const app = await openAssessment(await signUpMember(server, owner));
    await startHazard('Equipment', 'Chipper');
    await fillField('Your own controls', 'Tom feeds');

    await signOnServer();
    await app.resumeApp();
    await pressButton('Report hazard');

    await expectServerRecords(owner, 'hazardReport', [
      { description: 'Chipper', controls: 'Tom feeds' },
    ]);
  });

  it('deletes an edited hazard without a discard prompt', async () => {
    await owner.pushMutations({
      type: 'saveHazard',
      payload: buildHazard({ description: 'Split limb' }),
    });
    await openAssessment();
    await startHazard('Tree condition', 'Split limb');

    await pressButton('More actions');
    await pressButton('Delete hazard');
    await screen.findByText('Delete this hazard?');
    await pressButton('Delete hazard');

    expect(await screen.findByText('0 of 7 groups checked')).toBeOnTheScreen();
  });

  it('saves a hazard that another phone deletes during the edit', async () => {
    const hazard = buildHazard({ description: 'Split limb' });
    await owner.pushMutations({ type: 'saveHazard', payload: hazard });
    const app = await openAssessment();
    await startHazard('Tree condition', 'Split limb');

    await owner.pushMutations({ type: 'deleteHazard', payload: { id: hazard.id } });
    await app.resumeApp();
    await screen.findByText('0 of 7 groups checked', { includeHiddenElements: true });
    await pressButton('Save hazard');

    await expectServerRecords(owner, 'hazard', [{ description: 'Split limb', likelihood: 4 }]);
  });
});

describe('signed assessment', () => {
  it('lets a member report a hazard but not revise', async () => {
    await signOnServer();
    await openAssessment(await signUpMember(server, owner));

    await pressButton('Report a hazard');
    await pressControl('radio', 'Wildlife');
    await fillField('What’s the hazard?', 'Wasp nest');
    await rateHazard(3, 3);
    await pressButton('Report hazard');

    expect(await screen.findByText('Hazard reported: Wasp nest')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Revise' })).not.toBeOnTheScreen();
  });

  it('lets a crew leader revise and add a report that arrives afterwards', async () => {
    const leader = await signUpMember(server, owner);
    const payload = { id: leader.memberId, canSignAssessments: true };
    await owner.pushMutations({ type: 'setMemberPermissions', payload });
    await signOnServer();
    const app = await openAssessment(leader);
    await pressButton('Revise');
    await pressButton('Start revision');
    await expectServerRecords(owner, 'assessment', [{ revision: 1 }, { revision: 2 }]);

    await owner.pushMutations({ type: 'reportHazard', payload: buildHazardReport() });
    await app.resumeApp();
    await pressButton('Add to this draft');

    await expectServerRecords(owner, 'hazard', [{ assessmentId: getAssessmentId(JOB_ID, 2) }]);
    expect(screen.getByRole('button', { name: 'Revision 1' })).toBeOnTheScreen();
  });
});

describe('crew briefing', () => {
  async function openBriefing() {
    await signOnServer();
    return renderApp({ server, account: owner, url: `/briefing/${ASSESSMENT_ID}` });
  }

  it('keeps the time of an acknowledgement that was made offline', async () => {
    const app = await openBriefing();
    await app.setConnected(false);
    app.services.clock.setCurrentTime('2027-01-02T07:45:00.000Z');

    await pressButton('I’ve been briefed');
    app.services.clock.setCurrentTime('2027-01-02T16:00:00.000Z');
    await app.setConnected(true);

    await expectServerRecords(owner, 'briefingAcknowledgement', [
      { memberId: owner.memberId, acknowledgedAt: '2027-01-02T07:45:00.000Z' },
    ]);
  });

  it('requires a subcontractor’s name and signature, then records them', async () => {
    await openBriefing();
    await pressButton('Collect a signature');
    await pressControl('radio', 'Someone else');
    await pressButton('Save signature');
    expect(screen.getAllByText(/^(Enter your name|Sign in the box)$/)).toHaveLength(2);

    await fillField('Your name', 'Dan Rees');
    await act(async () =>
      fireGestureHandler(getByGestureTestId('signature-pad'), [
        { x: 10, y: 20 },
        { x: 90, y: 80 },
      ]),
    );
    await pressButton('Save signature');

    await expectServerRecords(owner, 'briefingAcknowledgement', [
      { memberId: null, name: 'Dan Rees', signaturePath: 'M10 20L10 20L90 80' },
    ]);
  });
});

describe('emergency card', () => {
  const url = `/emergency/${JOB_ID}`;

  it.each([
    [null, '999'],
    ['112', '112'],
  ])(
    'with the team number %s on a British phone, calls %s',
    async (emergencyNumber, expectedNumber) => {
      await owner.pushMutations({ type: 'saveTeam', payload: { emergencyNumber } });
      const { services } = await renderApp({ server, account: owner, url });

      await pressButton(`Call ${expectedNumber}`);

      expect(services.linkOpener.openedUrls).toEqual([`tel:${expectedNumber}`]);
    },
  );

  it('shows the device’s coordinates for a job without a site pin', async () => {
    await owner.pushMutations({
      type: 'saveJob',
      payload: { id: JOB_ID, siteLat: null, siteLng: null },
    });
    const { services } = await renderApp({ server, account: owner, url });
    const coordinates = { latitude: 51.5, longitude: -2.25 };
    services.locationProvider.setNextResult({ kind: 'located', coordinates });

    await pressButton('Show my location');

    expect(await screen.findByText('51.50000, -2.25000')).toBeOnTheScreen();
  });

  it('shows the site and the signed details, not those of a newer draft', async () => {
    await signOnServer({ hospital: 'Hereford' });
    await owner.pushMutations(
      { type: 'reviseAssessment', payload: { id: ASSESSMENT_ID } },
      {
        type: 'updateAssessment',
        payload: { id: getAssessmentId(JOB_ID, 2), hospital: 'Telford' },
      },
    );

    await renderApp({ server, account: owner, url });

    expect(screen.getByText('52.36760, -2.71390')).toBeOnTheScreen();
    expect(screen.getByText('Hereford')).toBeOnTheScreen();
  });
});
