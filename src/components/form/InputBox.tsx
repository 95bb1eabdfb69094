import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import { FONT_FAMILY } from '../../core/theme/textStyles';
import { AppText } from '../AppText';

const INPUT_HEIGHT = 50;

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  /** A unit, such as "cm". */
  suffix?: string;
  /** An `IconButton`. */
  trailing?: ReactNode;
}

/** An outlined text input that is not tied to a form. It needs an `aria-label`. */
export function InputBox({
  hasError,
  leading,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { palette } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const neutralColor = isFocused ? palette.primary : palette.outline;
  const borderColor = hasError ? palette.tones.danger.text : neutralColor;
  const focusRing = { outlineColor: borderColor, outlineWidth: isFocused ? 1 : 0 };

  return (
    <View style={[inputStyles.box, { backgroundColor: palette.surface, borderColor }, focusRing]}>
      {leading}
      <TextInput
        placeholderTextColor={palette.mutedText}
        cursorColor={palette.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: palette.text }]}
      />
      {Boolean(suffix) && <AppText color={palette.mutedText}>{suffix}</AppText>}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: INPUT_HEIGHT + 2,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' },
  trailing: { marginRight: -SPACE.md },
});
