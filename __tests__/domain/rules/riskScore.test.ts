import {
  calculateResidualScore,
  getRiskLevel,
  isMissingControls,
} from '../../../src/domain/rules/riskScore';

describe('getRiskLevel', () => {
  it.each([
    [1, 'low'],
    [4, 'low'],
    [5, 'medium'],
    [9, 'medium'],
    [10, 'high'],
    [16, 'high'],
    [20, 'very_high'],
    [25, 'very_high'],
  ])('labels score %i as %s', (score, expectedLevel) => {
    expect(getRiskLevel(score)).toBe(expectedLevel);
  });
});

describe('calculateResidualScore', () => {
  it.each([
    [2, 3, 6],
    [2, null, null],
    [null, 3, null],
  ])('for %s and %s returns %s', (residualLikelihood, residualSeverity, expectedScore) => {
    expect(calculateResidualScore({ residualLikelihood, residualSeverity })).toBe(expectedScore);
  });
});

describe('isMissingControls', () => {
  it.each([
    [3, 3, '', false],
    [2, 5, '', true],
    [4, 4, ' \n', true],
    [5, 5, 'Barriers', false],
  ])('for %i × %i with controls %j returns %s', (likelihood, severity, controls, expected) => {
    expect(isMissingControls({ likelihood, severity, controls })).toBe(expected);
  });
});
