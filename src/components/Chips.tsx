import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { RADIUS, SPACE } from '../core/theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, role, isSelected, onPress }: ChipProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = isSelected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, colors]}
    >
      <AppText
        variant="emphasis"
        color={isSelected ? palette.onPrimary : palette.secondaryText}
        numberOfLines={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls to the screen's edges, for list filters. Otherwise the chips wrap. */
  isScrollable?: boolean;
}

export function ChoiceChips<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChoiceChipsProps<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, isScrollable ? styles.singleLine : styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

interface MultiChoiceChipsProps<Value> {
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceChips<Value>({
  options,
  values,
  onChange,
}: MultiChoiceChipsProps<Value>): ReactNode {
  function toggleValue(toggledValue: Value): void {
    const otherValues = values.filter((value) => value !== toggledValue);
    onChange(values.includes(toggledValue) ? otherValues : [...values, toggledValue]);
  }

  return (
    <View style={[styles.group, styles.wrapping]}>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 280,
    paddingHorizontal: 14,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  group: { flexDirection: 'row', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  singleLine: { paddingHorizontal: SPACE.lg },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACE.lg },
});
