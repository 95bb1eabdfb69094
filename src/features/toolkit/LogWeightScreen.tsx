import { useState, type ReactNode } from 'react';

import { Columns } from '../../components/Columns';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../components/useFormatter';
import { useServices } from '../../services/servicesContext';
import { usePreference } from '../../stores/preferenceStore';
import { GuidanceLinks } from '../safety';
import { LogWeightResult } from './LogWeightResult';
import { MeasurementField } from './MeasurementField';
import { createMeasurementParser } from './measurements';
import type { Species } from './species';
import { SpeciesField } from './SpeciesField';
import { useCalculatorInputs } from './useCalculatorInputs';

const BLANK_TEXTS = { density: '', metres: '', feet: '', inches: '', smallEnd: '', largeEnd: '' };

export function LogWeightScreen(): ReactNode {
  const { locale } = useServices();
  const formatter = useFormatter();
  const isImperial = usePreference('units') === 'imperial';
  const [species, setSpecies] = useState<Species>();
  const { texts, getInputProps } = useCalculatorInputs(BLANK_TEXTS);

  const parser = createMeasurementParser(locale, formatter);
  const endUnit = isImperial ? 'in' : 'cm';
  const customDensity = parser.parseDensity(texts.density);
  const smallEnd = parser.parseEndDiameter(texts.smallEnd, endUnit);
  const largeEnd = parser.parseEndDiameter(texts.largeEnd, endUnit);
  const length = isImperial
    ? parser.parseImperialLength(texts.feet, texts.inches)
    : parser.parseMetricLength(texts.metres);
  const lengthInputs = isImperial
    ? [
        { ...getInputProps('feet', 'ft'), 'aria-label': 'Length, feet' },
        { ...getInputProps('inches', 'in'), 'aria-label': 'Length, inches' },
      ]
    : [getInputProps('metres', 'm')];

  const result = (
    <LogWeightResult
      dimensions={{ length, smallEnd, largeEnd }}
      density={species ? { value: species.greenDensityKgM3 } : customDensity}
      isImperial={isImperial}
    />
  );

  return (
    <Screen title="Log weight estimator" pinnedContent={result}>
      <SpeciesField species={species} onChange={setSpecies} />
      {species === undefined && (
        <MeasurementField
          label="Density"
          labelDetail="Instead of a species"
          measurement={customDensity}
          inputs={[getInputProps('density', 'kg/m³')]}
        />
      )}
      <MeasurementField label="Length" measurement={length} inputs={lengthInputs} />
      <Columns minColumnWidth={140}>
        <MeasurementField
          label="Small end"
          labelDetail="Diameter"
          measurement={smallEnd}
          inputs={[getInputProps('smallEnd', endUnit)]}
        />
        <MeasurementField
          label="Large end"
          labelDetail="Diameter"
          measurement={largeEnd}
          inputs={[{ ...getInputProps('largeEnd', endUnit), enterKeyHint: 'done' }]}
        />
      </Columns>
      <Notice message="This is the weight at rest. A falling piece loads the rigging with many times more." />
      <GuidanceLinks topic="log_weight" />
    </Screen>
  );
}
