import { useState, type ReactNode } from 'react';

import { ChoiceChips, type ChipOption } from '../../components/Chips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { InputBox } from '../../components/form/InputBox';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { useFormatter } from '../../components/useFormatter';
import { joinDetails } from '../../core/text';
import { calculateDiameter, calculateRadius } from '../../domain/rules/diameter';
import { useServices } from '../../services/servicesContext';
import { usePreference } from '../../stores/preferenceStore';
import { MeasurementField } from './MeasurementField';
import {
  CM_PER_UNIT,
  createMeasurementParser,
  type DiameterUnit,
  type Measurement,
} from './measurements';
import { ResultCard } from './ResultCard';
import { StemDrawing } from './StemDrawing';
import { useCalculatorInputs } from './useCalculatorInputs';

const UNIT_OPTIONS: ChipOption<DiameterUnit>[] = [
  { value: 'cm', label: 'Centimetres' },
  { value: 'in', label: 'Inches' },
];

interface DiameterResultProps {
  circumference: Measurement;
  unit: DiameterUnit;
  heightNote: string;
}

function DiameterResult({ circumference, unit, heightNote }: DiameterResultProps): ReactNode {
  const { formatNumber } = useFormatter();

  function formatResult(calculateLength: (circumference: number) => number): string | undefined {
    if (circumference.value === null) return undefined;
    return `${formatNumber(calculateLength(circumference.value / CM_PER_UNIT[unit]), 1)} ${unit}`;
  }

  const radius = formatResult(calculateRadius);
  const prompt = circumference.errorMessage ? 'Check the circumference' : 'Enter the circumference';
  return (
    <ResultCard
      label="Diameter"
      result={formatResult(calculateDiameter)}
      unit={unit}
      details={
        radius === undefined
          ? prompt
          : joinDetails(`Radius ${radius}`, heightNote && `Measured at ${heightNote}`)
      }
      renderDrawing={(hasLabels) => (
        <StemDrawing circumference={circumference} hasLabels={hasLabels} />
      )}
    />
  );
}

export function DiameterScreen(): ReactNode {
  const { locale } = useServices();
  const formatter = useFormatter();
  const isImperial = usePreference('units') === 'imperial';
  const [unit, setUnit] = useState<DiameterUnit>(isImperial ? 'in' : 'cm');
  const { texts, getInputProps } = useCalculatorInputs({ circumference: '', heightNote: '' });
  const parser = createMeasurementParser(locale, formatter);
  const circumference = parser.parseCircumference(texts.circumference, unit);

  return (
    <Screen
      title="Diameter calculator"
      pinnedContent={
        <DiameterResult
          circumference={circumference}
          unit={unit}
          heightNote={texts.heightNote.trim()}
        />
      }
    >
      <MeasurementField
        label="Circumference"
        measurement={circumference}
        inputs={[getInputProps('circumference', unit)]}
      />
      <ChoiceChips
        accessibilityLabel="Unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={setUnit}
      />
      <FieldFrame label="Height of measurement" isOptional>
        <InputBox
          aria-label="Height of measurement"
          placeholder={unit === 'in' ? 'Such as 4 ft 6 in' : 'Such as 1.5 m'}
          autoCapitalize="none"
          {...getInputProps('heightNote')}
          enterKeyHint="done"
        />
      </FieldFrame>
      <Notice message="Keep the tape tight and square to the stem, clear of ivy, burrs and forks." />
    </Screen>
  );
}
