import { randomUUID } from 'node:crypto';

import {
  findEmergencySuggestion,
  selectMissingDetails,
} from '../../../src/features/assessments/emergencySuggestion';
import {
  buildAssessment,
  buildJob,
  buildMember,
  buildRecordSet,
  buildSignedAssessment,
  CREATION_TIME,
  JOB_ID,
  OWNER_ID,
} from '../../helpers/recordBuilders';

const SITE_ADDRESS = '14 Mill Lane, Ludlow';
const LATER_TIME = '2027-01-05T09:00:00.000Z';
const removedMember = buildMember({ removedAt: CREATION_TIME });

/** Each source is the signed assessment of another job, with that job's `siteAddress`. */
function findSuggestion(sources, currentAddress = SITE_ADDRESS) {
  const jobs = sources.map(({ siteAddress }) => buildJob({ id: randomUUID(), siteAddress }));
  const records = buildRecordSet({
    member: [removedMember],
    job: [buildJob({ siteAddress: currentAddress }), ...jobs],
    assessment: sources.map((fields, index) =>
      buildSignedAssessment({ jobId: jobs[index].id, emergencyPlan: 'Call 999', ...fields }),
    ),
  });
  return findEmergencySuggestion(records, JOB_ID);
}

describe('findEmergencySuggestion', () => {
  it('prefers the same site to a newer assessment elsewhere, and omits the weather', () => {
    const details = {
      emergencyPlan: 'Meet at the gate',
      hospital: 'Hereford',
      rescueClimberId: OWNER_ID,
    };

    const suggestion = findSuggestion([
      { siteAddress: 'Corve Farm', signedAt: LATER_TIME },
      { siteAddress: '14 MILL LANE\nLudlow.', weather: 'Dry', ...details },
    ]);

    expect(suggestion.details).toEqual(details);
  });

  it('suggests only the latest plan for a new site', () => {
    const suggestion = findSuggestion([
      { siteAddress: 'Weir View' },
      {
        siteAddress: 'Corve Farm',
        signedAt: LATER_TIME,
        emergencyPlan: 'Latest',
        hospital: 'Hereford',
      },
    ]);

    expect(suggestion.details).toEqual({ emergencyPlan: 'Latest' });
  });

  it('does not treat two blank addresses as the same site', () => {
    expect(findSuggestion([{ siteAddress: '' }], '').isSameSite).toBe(false);
  });

  it('omits a rescue climber who has left the team', () => {
    const suggestion = findSuggestion([
      { siteAddress: SITE_ADDRESS, rescueClimberId: removedMember.id },
    ]);

    expect(suggestion.details.rescueClimberId).toBeNull();
  });

  it.each([{ status: 'draft' }, { emergencyPlan: '' }])('ignores a source with %j', (fields) => {
    expect(findSuggestion([{ siteAddress: SITE_ADDRESS, ...fields }])).toBeNull();
  });
});

describe('selectMissingDetails', () => {
  it('never replaces a field that is filled in', () => {
    const details = { emergencyPlan: 'Call 999', hospital: 'Hereford', rescueClimberId: null };

    const actualDetails = selectMissingDetails(details, buildAssessment({ hospital: 'Ludlow' }));

    expect(actualDetails).toEqual({ emergencyPlan: 'Call 999' });
  });
});
