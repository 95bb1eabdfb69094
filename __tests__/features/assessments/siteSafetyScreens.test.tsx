import { randomUUID } from 'node:crypto';

import { fireEventAsync, screen } from '@testing-library/react-native';

import { getAssessmentId } from '../../../src/domain/rules/assessmentRevisions';
import { rateHazard, startHazard } from '../../helpers/hazardActions';
import { seedDraft, seedRecords, signOnServer, signUpOwnerWithDraft } from '../../helpers/jobTeam';
import { countRows, listNumberedNames, MAX_MOUNTED_ROW_COUNT } from '../../helpers/longLists';
import {
  ASSESSMENT_ID,
  buildHazard,
  buildHazardReport,
  buildJob,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  fillField,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwnerWithDraft(server, buildJob());
});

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
    await seedDraft(owner, earlierJob);
    await signOnServer(owner, { id: getAssessmentId(earlierJob.id, 1), ...details });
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
    for (const groupLabel of ['Overhead power lines', 'Weather', 'Wildlife']) {
      await pressButton(`None here: ${groupLabel}`);
    }
    await pressButton('Use these details');
    await pressControl('checkbox', 'Dry');
    await pressButtons('Sign off', 'Sign and lock');

    await expectText('Signed off and locked');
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

    await pressButtons('Sign off', 'Sign and lock');

    await expectServerRecords(owner, 'assessment', [{ status: 'signed', hospital: 'Hereford' }]);
  });

  it('offers a member no sign-off', async () => {
    await openAssessment(await signUpMember(server, owner));

    await expectText('The owner or a crew leader signs this off.');
    expect(screen.queryByRole('button', { name: 'Sign off' })).not.toBeOnTheScreen();
  });

  it('saves a member’s text on leaving', async () => {
    await openAssessment(await signUpMember(server, owner));
    await fillField('Emergency plan', 'Meet at the gate');

    await pressButton('Done');

    await expectServerRecords(owner, 'assessment', [{ emergencyPlan: 'Meet at the gate' }]);
    expect(screen.queryByLabelText('Emergency plan')).not.toBeOnTheScreen();
  });

  it('asks before leaving with text that the phone cannot store', async () => {
    const { services } = await openAssessment();
    services.keyValueStorage.setWritesFailing(true);
    await fillField('Nearest hospital', 'Hereford');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Nearest hospital')).toHaveDisplayValue('Hereford');
  });

  it('lists typed text as not saved when another phone signs first', async () => {
    const app = await openAssessment();
    await app.setConnected(false);
    await signOnServer(owner);
    await fillField('Nearest hospital', 'Hereford');

    await app.setConnected(true);
    await pressButton(/not saved/i);

    await expectText(/Hereford/);
  });

  it('saves a hazard as a report when another phone signs during the edit', async () => {
    const app = await openAssessment(await signUpMember(server, owner));
    await startHazard('Equipment', 'Chipper');
    await fillField('Your own controls', 'Tom feeds');

    await signOnServer(owner);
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

    await pressButtons('More actions', 'Delete hazard');
    await screen.findByText('Delete this hazard?');
    await pressButton('Delete hazard');

    await expectText('0 of 7 groups checked');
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

  it('mounts only the rows near the viewport in a group of 100 hazards', async () => {
    const hazards = listNumberedNames('Cavity', 100).map((description) =>
      buildHazard({ description }),
    );
    await seedRecords(owner, 'saveHazard', ...hazards);
    await openAssessment();

    await pressButton(/^Tree condition/);

    await expectText('Cavity 1');
    expect(countRows(/^Cavity/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
});

describe('signed assessment', () => {
  it('lets a member report a hazard', async () => {
    await signOnServer(owner);
    await openAssessment(await signUpMember(server, owner));

    await pressButton('Report a hazard');
    await pressControl('radio', 'Wildlife');
    await fillField('What’s the hazard?', 'Wasp nest');
    await rateHazard(3, 3);
    await pressButton('Report hazard');

    await expectText('Hazard reported: Wasp nest');
  });

  it('offers a member no revision', async () => {
    await signOnServer(owner);

    await openAssessment(await signUpMember(server, owner));

    await expectText('Signed off and locked');
    expect(screen.queryByRole('button', { name: 'Revise' })).not.toBeOnTheScreen();
  });

  it('lets a crew leader revise and add a report that arrives afterwards', async () => {
    const leader = await signUpMember(server, owner);
    const payload = { id: leader.memberId, canSignAssessments: true };
    await owner.pushMutations({ type: 'setMemberPermissions', payload });
    await signOnServer(owner);
    const app = await openAssessment(leader);
    await pressButtons('Revise', 'Start revision');
    await expectServerRecords(owner, 'assessment', [{ revision: 1 }, { revision: 2 }]);

    await owner.pushMutations({ type: 'reportHazard', payload: buildHazardReport() });
    await app.resumeApp();
    await pressButton('Add to this draft');

    await expectServerRecords(owner, 'hazard', [{ assessmentId: getAssessmentId(JOB_ID, 2) }]);
    expect(screen.getByRole('button', { name: 'Revision 1' })).toBeOnTheScreen();
  });
});
