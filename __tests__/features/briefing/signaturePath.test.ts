import * as v from 'valibot';

import { briefingAcknowledgementFields } from '../../../src/domain/records/assessment';
import {
  convertToViewBox,
  extendStroke,
  hasDrawnLine,
  isPathFull,
  startStroke,
} from '../../../src/features/briefing/signaturePath';

it.each([
  [
    { x: 150.2, y: 75.4 },
    { x: 300, y: 151 },
  ],
  [
    { x: -20, y: 400 },
    { x: 0, y: 300 },
  ],
  [
    { x: 900, y: -1 },
    { x: 600, y: 0 },
  ],
])('converts the touch %j on a 300 dp pad to %j', (touch, expectedPoint) => {
  expect(convertToViewBox(touch, 300)).toEqual(expectedPoint);
});

it('skips a point that is next to the previous one', () => {
  expect(extendStroke('M10 10L50 50', { x: 51, y: 52 })).toBe('M10 10L50 50');
});

it('starts a stroke when the path was cleared during a touch', () => {
  expect(extendStroke('', { x: 5, y: 6 })).toBe('M5 6L5 6');
});

it.each([startStroke, extendStroke])(
  'stays within the schema after 5,000 calls of %p',
  (addPoint) => {
    let path = '';

    for (let index = 0; index < 5_000; index++)
      path = addPoint(path, { x: 500 + (index % 2) * 100, y: 300 });

    expect(isPathFull(path)).toBe(true);
    expect(v.is(briefingAcknowledgementFields.signaturePath, path)).toBe(true);
  },
);

it.each([
  ['', false],
  ['M5 6L5 6M9 9L9 9', false],
  ['M5 6L5 6L40 40', true],
])('returns for the path "%s" that hasDrawnLine is %s', (path, expectedResult) => {
  expect(hasDrawnLine(path)).toBe(expectedResult);
});
