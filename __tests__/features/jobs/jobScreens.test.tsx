import { screen, waitFor } from '@testing-library/react-native';

import { listSignOffMutations } from '../../helpers/jobTeam';
import {
  buildAppointment,
  buildClient,
  buildJob,
  buildTask,
  CLIENT_ID,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpMember, signUpOwner } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  fillField,
  pickDate,
  pressButton,
  pressButtons,
  pressControl,
} from '../../helpers/userActions';

const JOB_URL = `/jobs/${JOB_ID}`;
const JOB_EDIT_URL = `/job-edit?id=${JOB_ID}`;
const PENDING_CONSENT_MUTATION = {
  type: 'setTreeProtection',
  payload: { id: JOB_ID, treeProtection: { type: 'permit', consentState: 'pending' } },
};

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
  await owner.pushMutations({
    type: 'saveClient',
    payload: buildClient({ address: '2 Weir View' }),
  });
});

function seedJob(fields = {}, ...mutations) {
  return owner.pushMutations({ type: 'saveJob', payload: buildJob(fields) }, ...mutations);
}

function renderAsOwner(url) {
  return renderApp({ server, account: owner, url });
}

describe('job form', () => {
  it('saves a job at the address of its client with a moved pin, then opens it', async () => {
    await renderAsOwner('/jobs');

    await pressButtons('Add job', /^Client:/, /Mill House/);
    await fillField('Job title', 'Crown reduction');
    await pressButtons('Use my location', 'Continue', 'Move the pin north', 'Save job');

    expect(await screen.findByRole('button', { name: 'Book a consultation' })).toBeOnTheScreen();
    await expectServerRecords(owner, 'job', [
      { status: 'enquiry', siteAddress: '2 Weir View', siteLat: expect.closeTo(52.3677, 5) },
    ]);
  });

  it('selects a client that is created inline', async () => {
    await renderAsOwner('/job-edit');

    await pressButton(/^Client:/);
    await fillField('Search clients', 'Corve Farm');
    await pressButtons('New client', 'Save client');

    expect(await screen.findByRole('button', { name: 'Client: Corve Farm' })).toBeOnTheScreen();
  });

  it.each([
    ['denied', /Location is off/],
    ['unavailable', /Couldn’t find where you are/],
  ])('saves the typed address when the location is %s', async (kind, expectedMessage) => {
    const { services } = await renderAsOwner(`/job-edit?clientId=${CLIENT_ID}`);
    services.locationProvider.setNextResult({ kind });

    await pressButtons('Use my location', 'Continue');
    await screen.findByText(expectedMessage);
    await fillField('Job title', 'Crown reduction');
    await fillField('Site address', 'Church Walk');
    await pressButton('Save job');

    await expectServerRecords(owner, 'job', [{ siteAddress: 'Church Walk', siteLat: null }]);
  });

  it('keeps a status that another phone set while the form was open', async () => {
    await seedJob({ siteLat: 52, siteLng: -2 });
    await renderAsOwner(JOB_EDIT_URL);
    await owner.pushMutations({
      type: 'setJobStatus',
      payload: { id: JOB_ID, status: 'consultation' },
    });

    await pressButtons('Remove pin', 'Save job');

    await expectServerRecords(owner, 'job', [{ siteLat: null, status: 'consultation' }]);
  });

  it('applies the assessment requirement to its status field', async () => {
    await seedJob({ status: 'scheduled' });
    await renderAsOwner(JOB_EDIT_URL);

    await pressControl('radio', 'In progress');
    await pressButtons('Save job', 'Open risk assessment');

    await expectServerRecords(owner, 'assessment', [{ status: 'draft' }]);
    await expectServerRecords(owner, 'job', [{ status: 'scheduled' }]);
  });
});

describe('job detail', () => {
  it('advances from enquiry to completed through the main button', async () => {
    await seedJob({}, ...listSignOffMutations());
    await renderAsOwner(JOB_URL);

    await pressButtons('Book a consultation', 'Save appointment', 'Record the quote');
    await fillField('Quoted amount', '85,50');
    await pressButtons(
      'Save quote',
      'Book the work',
      'Save appointment',
      'Start work',
      'Complete job',
      'Mark as completed',
    );

    expect(await screen.findByRole('button', { name: 'Create invoice' })).toBeOnTheScreen();
    await expectServerRecords(owner, 'job', [{ status: 'completed', quotedAmount: 85.5 }]);
  });

  it('starts work without consent only after confirmation', async () => {
    await seedJob({ status: 'scheduled' }, ...listSignOffMutations());
    await renderAsOwner(JOB_URL);

    await pressButtons(/No protection recorded/, 'Save', 'Start work');
    await screen.findByText('These trees are protected');
    await pressButton('Start anyway');

    await expectServerRecords(owner, 'job', [{ status: 'in_progress' }]);
  });

  it('cancels after a confirmation that says it is final', async () => {
    await seedJob();
    await renderAsOwner(JOB_URL);

    await pressButtons('Change status', 'Cancel job');
    await screen.findByText(/can’t be reopened/);
    await pressButton('Cancel job');

    await expectServerRecords(owner, 'job', [{ status: 'cancelled' }]);
  });

  it('has no action that plans work on a cancelled job', async () => {
    await seedJob({}, { type: 'setJobStatus', payload: { id: JOB_ID, status: 'cancelled' } });

    await renderAsOwner(JOB_URL);

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(
      screen.queryAllByRole('button', { name: /Start risk assessment|Add appointment|Add task/ }),
    ).toHaveLength(0);
  });

  it('shares the signed assessment from the delete dialog and keeps the job', async () => {
    await seedJob({}, ...listSignOffMutations());
    const { services } = await renderAsOwner(JOB_URL);

    await pressButtons('More actions', 'Delete job', 'Save assessment PDF first');

    await waitFor(() =>
      expect(services.fileSharer.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
    await expectServerRecords(owner, 'job', [{ id: JOB_ID }]);
  });
});

describe('appointment form', () => {
  it('books a picked job on the given date, with the end following the start', async () => {
    await seedJob();
    await renderAsOwner('/appointment-edit?date=2031-02-03');

    await pressButtons(/^Job:/, /Crown reduction/, /^Start:/);
    await fillField('Time', '14:30');
    await pressButtons('Done', 'Save appointment');

    await expectServerRecords(owner, 'appointment', [
      { type: 'consultation', start: '2031-02-03T14:30:00.000Z', end: '2031-02-03T15:30:00.000Z' },
    ]);
  });

  it('is shown again after a job is created from its picker', async () => {
    await renderAsOwner('/appointment-edit');

    await pressButtons(/^Job:/, /^Client:/, /Mill House/);
    await fillField('Job title', 'Crown reduction');
    await pressButton('Save job');

    expect(await screen.findByRole('button', { name: 'Save appointment' })).toBeOnTheScreen();
  });

  it('names a crew conflict before saving', async () => {
    const payload = buildAppointment({ crewMemberIds: [owner.memberId] });
    await seedJob({}, { type: 'saveAppointment', payload });
    await renderAsOwner(`/appointment-edit?jobId=${JOB_ID}`);

    await pickDate('Start', '2027-01-12', '10:00');
    await pressControl('checkbox', 'Sam Birch');
    await screen.findByText(/Sam Birch is already booked on Crown reduction .*08:00 to 14:00/);
    await pressButtons('Save appointment', 'Save anyway');

    await expectServerRecords(owner, 'appointment', [{ type: 'work' }, { type: 'consultation' }]);
  });

  it('books work without consent after confirmation, optionally keeping the status', async () => {
    await seedJob({ status: 'quoted' }, PENDING_CONSENT_MUTATION);
    await renderAsOwner(`/appointment-edit?jobId=${JOB_ID}`);

    await pressControl('checkbox', 'Move the job to Scheduled');
    await pressButtons('Save appointment', 'Book anyway');

    await expectServerRecords(owner, 'appointment', [{ type: 'work' }]);
    await expectServerRecords(owner, 'job', [{ status: 'quoted' }]);
  });
});

describe('task form', () => {
  it('saves an assigned task with a due time', async () => {
    await seedJob();
    await renderAsOwner(JOB_URL);

    await pressButton('Add task');
    await fillField('Task title', 'Collect the key');
    await pressControl('radio', 'Sam Birch');
    await pickDate('Due date', '2031-02-03', '14:00');
    await pressButton('Save task');

    await expectServerRecords(owner, 'task', [
      { assigneeId: owner.memberId, dueAt: '2031-02-03T14:00:00.000Z' },
    ]);
  });
});

describe('deleting from a form with unsaved changes', () => {
  it.each([
    ['task', /Cone off/, 'Task title', 'No tasks'],
    ['protection record', 'Edit protected trees', 'Reference', 'No protection recorded'],
  ])('returns to the job without the %s', async (noun, buttonName, fieldLabel, expectedText) => {
    await seedJob({}, { type: 'saveTask', payload: buildTask() }, PENDING_CONSENT_MUTATION);
    await renderAsOwner(JOB_URL);

    await pressButton(buttonName);
    await fillField(fieldLabel, 'Changed');
    await pressButtons('More actions', `Delete ${noun}`);
    await screen.findByText(`Delete this ${noun}?`);
    await pressButton(`Delete ${noun}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('as a member', () => {
  it('toggles only an assigned task', async () => {
    const member = await signUpMember(server, owner);
    await seedJob(
      {},
      { type: 'saveTask', payload: buildTask({ title: 'Tell the neighbours' }) },
      { type: 'saveTask', payload: buildTask({ assigneeId: member.memberId }) },
    );
    await renderApp({ server, account: member, url: JOB_URL });

    await pressControl('checkbox', /Cone off/);

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    await expectServerRecords(owner, 'task', [{ done: false }, { done: true }]);
  });

  it.each(['job-edit', 'job-quote', 'appointment-edit', 'task-edit', 'tree-protection'])(
    'is redirected from /%s to the tabs',
    async (route) => {
      await seedJob();

      await renderApp({
        server,
        account: await signUpMember(server, owner),
        url: `/${route}?jobId=${JOB_ID}`,
      });

      await expectText('Toolkit');
      expect(screen.queryByRole('button', { name: /^Save/ })).not.toBeOnTheScreen();
    },
  );
});
