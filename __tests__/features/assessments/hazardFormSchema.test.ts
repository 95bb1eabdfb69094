import * as v from 'valibot';

import { MAX_NOTE_LENGTH } from '../../../src/domain/limits';
import {
  createHazardInput,
  hazardFormSchema,
} from '../../../src/features/assessments/hazardFormSchema';
import { buildHazard } from '../../helpers/recordBuilders';

const CHIPPER = { category: 'equipment', description: 'Chipper' };

it('starts a suggested hazard with no rating and no control', () => {
  expect(createHazardInput(CHIPPER)).toMatchObject({
    likelihood: null,
    severity: null,
    selectedControls: [],
    customControls: '',
  });
});

it('splits stored controls into selected suggestions and free text', () => {
  const defaults = createHazardInput({ ...CHIPPER, controls: 'Tom feeds\nPush stick used' });

  expect(defaults).toMatchObject({
    selectedControls: ['Push stick used'],
    customControls: 'Tom feeds',
  });
});

it('joins the controls one to a line, without blank lines', () => {
  const input = {
    ...createHazardInput(buildHazard()),
    selectedControls: ['Cleared first'],
    customControls: ' Tom watches \r\n\nRadios on',
  };

  expect(v.parse(hazardFormSchema, input).controls).toBe('Cleared first\nTom watches\nRadios on');
});

it.each([
  ['category', { category: null }],
  ['description', { description: '  ' }],
  ['likelihood', { likelihood: null }],
  ['severity', { severity: null }],
  ['residualSeverity', { residualLikelihood: 1 }],
  ['residualLikelihood', { residualSeverity: 1 }],
  [
    'customControls',
    { selectedControls: ['Cleared first'], customControls: 'x'.repeat(MAX_NOTE_LENGTH) },
  ],
])('reports an invalid %s at that field', (expectedField, fields) => {
  const { issues } = v.safeParse(hazardFormSchema, {
    ...createHazardInput(buildHazard()),
    ...fields,
  });

  expect(issues.map(v.getDotPath)).toEqual([expectedField]);
});
