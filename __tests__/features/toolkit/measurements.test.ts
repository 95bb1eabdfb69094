import { BRITISH_LOCALE } from '../../../dev/fakes/britishLocale';
import { createFormatter } from '../../../src/core/formatter';
import {
  describeInputProblem,
  describeLogEstimate,
} from '../../../src/features/toolkit/logEstimate';
import { createMeasurementParser } from '../../../src/features/toolkit/measurements';

const locale = BRITISH_LOCALE;
const formatter = createFormatter(locale);
const parser = createMeasurementParser(locale, formatter);

describe('measurement parser', () => {
  it.each([
    ['parseDensity', ['1,000'], 1_000],
    ['parseDensity', ['200'], 200],
    ['parseDensity', ['1300'], 1_300],
    ['parseMetricLength', ['2,9'], 2.9],
    ['parseMetricLength', [' 2.5 m '], 2.5],
    ['parseMetricLength', ['.1'], 0.1],
    ['parseMetricLength', ['30'], 30],
    ['parseImperialLength', ['6', '6'], 1.9812],
    ['parseImperialLength', ['6.5', ''], 1.9812],
    ['parseImperialLength', ['', '78'], 1.9812],
    ['parseImperialLength', ['0', '4'], 0.1016],
    ['parseImperialLength', ['98', '5.1'], 29.99994],
    ['parseEndDiameter', ['300', 'cm'], 300],
    ['parseEndDiameter', ['0.4', 'in'], 1.016],
    ['parseEndDiameter', ['118.1', 'in'], 299.974],
    ['parseCircumference', ['5000', 'cm'], 5_000],
    ['parseCircumference', ['1,968.5', 'in'], 4_999.99],
  ])('%s reads %j as %d', (functionName, args, expectedValue) => {
    expect(parser[functionName](...args).value).toBeCloseTo(expectedValue, 6);
  });

  it.each([
    ['parseDensity', ['199'], 'Enter 200 kg/m³ to 1,300 kg/m³'],
    ['parseMetricLength', ['30.1'], 'Enter 0.1 m to 30 m'],
    ['parseMetricLength', ['-2'], 'Enter 0.1 m to 30 m'],
    ['parseMetricLength', ['2.5.1'], 'Enter 0.1 m to 30 m'],
    ['parseMetricLength', ['20 cm'], 'Enter 0.1 m to 30 m'],
    ['parseImperialLength', ['98', '6'], 'Enter 4 in to 98 ft 5.1 in'],
    ['parseImperialLength', ['6', 'six'], 'Enter 4 in to 98 ft 5.1 in'],
    ['parseEndDiameter', ['0.9', 'cm'], 'Enter 1 cm to 300 cm'],
    ['parseEndDiameter', ['118.2', 'in'], 'Enter 0.4 in to 118.1 in'],
    ['parseCircumference', ['0', 'cm'], 'Enter more than 0 and at most 5,000 cm'],
    ['parseCircumference', ['1969', 'in'], 'Enter more than 0 and at most 1,968.5 in'],
  ])('%s rejects %j with the range in the typed unit', (functionName, args, errorMessage) => {
    expect(parser[functionName](...args)).toMatchObject({ value: null, errorMessage });
  });

  it.each(['', ' ', '.', ','])('gives neither a value nor an error for %j', (text) => {
    expect(parser.parseMetricLength(text)).toEqual({ value: null });
  });

  it('labels a length in whole feet and remaining inches', () => {
    expect(parser.parseImperialLength('', '78').label).toBe('6 ft 6 in');
  });
});

function parseLog([length, smallEnd, largeEnd, density]) {
  const dimensions = {
    length: parser.parseMetricLength(length),
    smallEnd: parser.parseEndDiameter(smallEnd, 'cm'),
    largeEnd: parser.parseEndDiameter(largeEnd, 'cm'),
  };
  return { dimensions, density: parser.parseDensity(density) };
}

describe('describeInputProblem', () => {
  it.each([
    [['2', '40', '50', ''], 'Needs a species or density'],
    [['2', '40', '50', '5000'], 'Check the density'],
    [['31', '', '', ''], 'Check the length'],
    [['2', '40', '301', '1000'], 'Check the large end'],
    [['2', '40', '', '1000'], 'Needs both ends'],
  ])('describes %j as "%s"', (texts, expectedText) => {
    const { dimensions, density } = parseLog(texts);

    expect(describeInputProblem(dimensions, density)).toBe(expectedText);
  });
});

describe('describeLogEstimate', () => {
  function describeTypedLog(texts) {
    const { dimensions, density } = parseLog(texts);
    return describeLogEstimate(dimensions, density.value, formatter);
  }

  it.each([
    [['2', '40', '50', '1,000'], '0.322 m³', '322 kg', '710 lb'],
    [['2,9', '40', '50', '1000'], '0.467 m³', '467 kg', '1,029 lb'],
    [['0.5', '10', '10', '1000'], '0.004 m³', '3.9 kg', '8.7 lb'],
    [['0.1', '1', '1', '200'], '< 0.001 m³', '< 0.1 kg', '< 0.1 lb'],
  ])('describes %j as %s and %s', (texts, volume, kilograms, pounds) => {
    expect(describeTypedLog(texts)).toEqual({ volume, kilograms, pounds });
  });

  it.each([[['', '40', '50', '1000']], [['2', '40', '301', '1000']], [['2', '40', '50', '1']]])(
    'gives no estimate for %j',
    (texts) => {
      expect(describeTypedLog(texts)).toBeNull();
    },
  );
});
