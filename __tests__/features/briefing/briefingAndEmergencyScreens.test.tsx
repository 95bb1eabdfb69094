import { screen } from '@testing-library/react-native';

import { getAssessmentId } from '../../../src/domain/rules/assessmentRevisions';
import { drawSignature } from '../../helpers/drawSignature';
import { seedRecords, signOnServer, signUpOwnerWithDraft } from '../../helpers/jobTeam';
import {
  countRows,
  listNumberedNames,
  MAX_MOUNTED_ROW_COUNT,
  scrollToRow,
  signUpClimbers,
} from '../../helpers/longLists';
import {
  ASSESSMENT_ID,
  buildHazard,
  buildHazardReport,
  buildJob,
  JOB_ID,
} from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  fillField,
  pressButton,
  pressControl,
  pressText,
} from '../../helpers/userActions';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwnerWithDraft(server, buildJob({ siteLat: 52.3676, siteLng: -2.7139 }));
});

describe('crew briefing', () => {
  async function openBriefing(signOffFields = {}) {
    await signOnServer(owner, signOffFields);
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

  it('scrolls to the last of 100 hazards without mounting them all', async () => {
    const hazards = listNumberedNames('Cavity', 100).map((description) =>
      buildHazard({ description }),
    );
    await openBriefing({ hazards });

    await scrollToRow('Cavity 1', 90);

    await expectText('Cavity 100');
    expect(countRows(/^Cavity/)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('lists every open hazard report without “Show all”', async () => {
    const reports = listNumberedNames('Cavity', 25).map((description) =>
      buildHazardReport({ description }),
    );
    const app = await openBriefing();

    await seedRecords(owner, 'reportHazard', ...reports);
    await app.resumeApp();

    await expectText('Hazard reported: Cavity 25');
  });

  it('requires a subcontractor’s name and signature', async () => {
    await openBriefing();
    await pressButton('Collect a signature');
    await pressControl('radio', 'Someone else');
    await pressButton('Save signature');
    expect(screen.getAllByText(/^(Enter your name|Sign in the box)$/)).toHaveLength(2);
  });

  it('records a subcontractor’s signature', async () => {
    await openBriefing();
    await pressButton('Collect a signature');
    await pressControl('radio', 'Someone else');

    await fillField('Your name', 'Dan Rees');
    await drawSignature();
    await pressButton('Save signature');

    await expectServerRecords(owner, 'briefingAcknowledgement', [
      { memberId: null, name: 'Dan Rees', signaturePath: 'M10 20L10 20L90 80' },
    ]);
  });
});

describe('signature form of a large team', () => {
  beforeEach(async () => {
    await signUpClimbers(server, owner, 21);
    await signOnServer(owner);
    await renderApp({
      server,
      account: owner,
      url: `/briefing-signature?assessmentId=${ASSESSMENT_ID}`,
    });
  });

  it('keeps “Someone else” after the first 20 members', async () => {
    await expectText('Someone else');
    expect(screen.getAllByRole('radio')).toHaveLength(21);
  });

  it('adds a chip for a signer who is chosen through “Show all”', async () => {
    await pressText('Show all 23');

    await pressText('Climber 9');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Climber 9');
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

    await expectText('51.50000, -2.25000');
  });

  it('shows the site and the signed details, not those of a newer draft', async () => {
    await signOnServer(owner, { hospital: 'Hereford' });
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
