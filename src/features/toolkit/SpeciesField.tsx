import { useState, type ReactNode } from 'react';

import { FieldFrame } from '../../components/form/FieldFrame';
import { SelectBox } from '../../components/form/SelectBox';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { useFormatter } from '../../components/useFormatter';
import { joinDetails } from '../../core/text';
import { useServices } from '../../services/servicesContext';
import { usePreference, usePreferenceState } from '../../stores/preferenceStore';
import { addRecentSpecies, ALL_SPECIES, listSpeciesByRecency, type Species } from './species';

interface SpeciesFieldProps {
  /** Undefined when the user types a density instead. */
  species: Species | undefined;
  onChange: (species: Species | undefined) => void;
}

export function SpeciesField({ species, onChange }: SpeciesFieldProps): ReactNode {
  const { logError } = useServices();
  const { formatNumber } = useFormatter();
  const recentNames = usePreference('recentSpeciesNames');
  const updatePreferences = usePreferenceState((state) => state.updatePreferences);
  const [isOpen, setIsOpen] = useState(false);

  function formatDensity({ greenDensityKgM3 }: Species): string {
    return `${formatNumber(greenDensityKgM3)} kg/m³`;
  }

  function selectSpecies(selectedName: string): void {
    onChange(ALL_SPECIES.find(({ name }) => name === selectedName));
    const recentSpeciesNames = addRecentSpecies(recentNames, selectedName);
    updatePreferences({ recentSpeciesNames }).catch(logError);
  }

  const options = listSpeciesByRecency(recentNames).map((entry) => ({
    value: entry.name,
    label: entry.name,
    description: joinDetails(entry.scientificName, formatDensity(entry)),
    groupTitle: recentNames.includes(entry.name) ? 'Recent' : 'A to Z',
  }));

  return (
    <FieldFrame label="Species" labelDetail={species?.scientificName}>
      <SelectBox
        label="Species"
        valueText={species && joinDetails(species.name, formatDensity(species))}
        placeholder="Choose a species"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Choose a species"
          searchLabel="Search species"
          options={options}
          value={species?.name ?? ''}
          onSelect={selectSpecies}
          onDismiss={() => setIsOpen(false)}
          createAction={{ label: 'Custom density', onPress: () => onChange(undefined) }}
        />
      )}
    </FieldFrame>
  );
}
