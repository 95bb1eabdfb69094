import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { RADIUS, SPACE } from '../core/theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { CheckRow } from './CheckRow';
import { ListSheet } from './overlays/ListSheet';
import { PickerSheet } from './overlays/PickerSheet';
import { ShowAllButton } from './ShowAllButton';
import { Touchable } from './Touchable';

const MAX_CHIP_COUNT = 20;

export interface ChipOption<Value> {
  value: Value;
  label: string;
  /** Keeps its chip however many options precede it. */
  isPinned?: boolean;
}

/** Returns the first `MAX_CHIP_COUNT` options, and at most as many later pinned or selected ones. */
function listVisibleOptions<Value>(
  options: readonly ChipOption<Value>[],
  selectedValues: readonly Value[],
): ChipOption<Value>[] {
  const laterOptions = options
    .slice(MAX_CHIP_COUNT)
    .filter(({ value, isPinned }) => isPinned || selectedValues.includes(value));
  return [...options.slice(0, MAX_CHIP_COUNT), ...laterOptions.slice(0, MAX_CHIP_COUNT)];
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visibleOptions = listVisibleOptions(options, [value]);
  const chips = (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.group, isScrollable ? styles.singleLine : styles.wrapping]}
    >
      {visibleOptions.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {visibleOptions.length < options.length && (
        <ShowAllButton
          title={accessibilityLabel}
          itemCount={options.length}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PickerSheet
          title={accessibilityLabel}
          searchLabel="Search"
          options={options}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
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
  /** Titles the sheet that lists more options than `MAX_CHIP_COUNT`. */
  title: string;
  options: readonly ChipOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChoiceChips<Value>({
  title,
  options,
  values,
  onChange,
}: MultiChoiceChipsProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const visibleOptions = listVisibleOptions(options, values);

  function toggleValue(toggledValue: Value): void {
    const otherValues = values.filter((value) => value !== toggledValue);
    onChange(values.includes(toggledValue) ? otherValues : [...values, toggledValue]);
  }

  return (
    <View style={[styles.group, styles.wrapping]}>
      {visibleOptions.map(({ value, label }) => (
        <Chip
          key={String(value)}
          label={label}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
      {visibleOptions.length < options.length && (
        <ShowAllButton
          title={title}
          itemCount={options.length}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <ListSheet
          title={title}
          items={options}
          getKey={({ value }) => String(value)}
          renderItem={({ value, label }) => (
            <CheckRow
              label={label}
              isChecked={values.includes(value)}
              onChange={() => toggleValue(value)}
            />
          )}
          footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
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
