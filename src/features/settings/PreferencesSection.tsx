import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ChoiceChips, type ChipOption } from '../../components/Chips';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Section } from '../../components/Section';
import { useWriteResult } from '../../components/useWriteResult';
import { SPACE } from '../../core/theme/metrics';
import { usePreferenceState, type Preferences } from '../../stores/preferenceStore';

const UNIT_OPTIONS: ChipOption<Preferences['units']>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

const APPEARANCE_OPTIONS: ChipOption<Preferences['appearance']>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesSection(): ReactNode {
  const awaitWrite = useWriteResult();
  const { preferences, updatePreferences } = usePreferenceState((state) => state);

  function savePreferences(changes: Partial<Preferences>): void {
    void awaitWrite(updatePreferences(changes));
  }

  return (
    <Section title="This phone">
      <Card style={styles.card}>
        <FieldFrame label="Units">
          <ChoiceChips
            accessibilityLabel="Units"
            options={UNIT_OPTIONS}
            value={preferences.units}
            onChange={(units) => savePreferences({ units })}
          />
        </FieldFrame>
        <FieldFrame label="Appearance">
          <ChoiceChips
            accessibilityLabel="Appearance"
            options={APPEARANCE_OPTIONS}
            value={preferences.appearance}
            onChange={(appearance) => savePreferences({ appearance })}
          />
        </FieldFrame>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.lg } });
