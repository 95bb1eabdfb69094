import { screen } from '@testing-library/react-native';

import { getAssessmentId } from '../../../src/domain/rules/assessmentRevisions';
import { drawSignature } from '../../helpers/drawSignature';
import { seedDraft, signOnServer } from '../../helpers/jobTeam';
import { ASSESSMENT_ID, buildClient, buildJob, JOB_ID } from '../../helpers/recordBuilders';
import { renderApp } from '../../helpers/renderApp';
import { signUpOwner } from '../../helpers/testAccounts';
import { setUpTestServer } from '../../helpers/testServer';
import {
  expectServerRecords,
  expectText,
  fillField,
  pressButton,
  pressControl,
} from '../../helpers/userActions';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signUpOwner(server);
  await owner.pushMutations({ type: 'saveClient', payload: buildClient() });
  await seedDraft(owner, buildJob({ siteLat: 52.3676, siteLng: -2.7139 }));
});

describe('crew briefing', () => {
  async function openBriefing() {
    await signOnServer(owner);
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
