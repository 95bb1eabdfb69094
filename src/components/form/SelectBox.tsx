import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { SPACE } from '../../core/theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Icon, type Glyph } from '../icons/Icon';
import { Touchable } from '../Touchable';
import { inputStyles } from './InputBox';

interface SelectBoxProps {
  /** The field's label, for screen readers. */
  label: string;
  valueText: string | undefined;
  placeholder: string;
  glyph?: Glyph;
  hasError?: boolean;
  onPress: () => void;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function SelectBox({
  label,
  valueText,
  placeholder,
  glyph = ChevronDown,
  hasError,
  onPress,
  onClear,
}: SelectBoxProps): ReactNode {
  const { palette } = useAppTheme();
  const borderColor = hasError ? palette.tones.danger.text : palette.outline;
  const hasValue = valueText !== undefined;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={openPicker}
        style={[inputStyles.box, styles.box, { backgroundColor: palette.surface, borderColor }]}
      >
        <AppText
          color={hasValue ? palette.text : palette.mutedText}
          numberOfLines={2}
          style={styles.text}
        >
          {valueText ?? placeholder}
        </AppText>
        <Icon glyph={glyph} size={20} />
      </Touchable>
      {hasValue && onClear && (
        <IconButton
          glyph={X}
          accessibilityLabel={`Clear ${label.toLowerCase()}`}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  box: { flex: 1, paddingVertical: SPACE.xs },
  text: { flex: 1 },
});
