import { HAZARD_CATEGORIES } from '../../../src/domain/records/assessment';
import {
  describeMissingControls,
  summarizeSignOff,
} from '../../../src/features/assessments/signOff';
import { buildAssessment, buildHazard, OWNER_ID } from '../../helpers/recordBuilders';

const completeDraft = buildAssessment({
  emergencyPlan: 'Call 999',
  hospital: 'Hereford',
  rescueClimberId: OWNER_ID,
  weather: 'Dry',
  hazardFreeCategories: [...HAZARD_CATEGORIES],
});

it('names no omission for a complete draft', () => {
  expect(summarizeSignOff(completeDraft, [buildHazard()], 0)).toEqual({
    message:
      '1 hazard, highest risk 6 Medium.\n\nSigning locks it. Any later change needs a new revision.',
    tone: 'ok',
  });
});

it.each([
  ['Left blank: nearest hospital, rescue climber.', { hospital: ' ', rescueClimberId: null }],
  ['Not checked: overhead power lines.', { hazardFreeCategories: HAZARD_CATEGORIES.slice(1) }],
])('includes "%s" in the summary', (expectedText, fields) => {
  expect(summarizeSignOff({ ...completeDraft, ...fields }, [], 0).message).toContain(expectedText);
});

it('has the warning tone when a field is blank', () => {
  expect(summarizeSignOff({ ...completeDraft, hospital: '' }, [], 0).tone).toBe('warning');
});

it('counts the reports that the draft omits', () => {
  expect(summarizeSignOff(completeDraft, [], 2).message).toContain(
    'Not added: 2 reported hazards.',
  );
});

it('counts the other hazards that block sign-off', () => {
  expect(describeMissingControls(buildHazard({ likelihood: 5, severity: 4 }), 2)).toBe(
    '“Deadwood” scores 20 Very high and has no control measures. 2 other hazards need them too.',
  );
});
