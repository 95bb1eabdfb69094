import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type Glyph } from '../../components/icons/Icon';
import { Touchable } from '../../components/Touchable';
import { INSPECTION_RESULT_LABELS } from '../../core/labels';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../core/theme/metrics';
import { INSPECTION_RESULT_TONES } from '../../core/theme/statusTones';
import { INSPECTION_RESULTS, type InspectionResult } from '../../domain/records/gear';

export const RESULT_GLYPHS: Record<InspectionResult, Glyph> = {
  pass: Check,
  monitor: Eye,
  fail: X,
};

interface ResultButtonsProps {
  /** Tells screen readers which item the buttons belong to, in a list of several. */
  itemName?: string;
  results?: readonly InspectionResult[];
  value: InspectionResult | null;
  onPress: (result: InspectionResult) => void;
}

interface ResultButtonProps extends Pick<ResultButtonsProps, 'itemName' | 'onPress'> {
  result: InspectionResult;
  isSelected: boolean;
}

function ResultButton({ itemName, result, isSelected, onPress }: ResultButtonProps): ReactNode {
  const { palette } = useAppTheme();
  const label = INSPECTION_RESULT_LABELS[result];
  const toneColor = palette.tones[INSPECTION_RESULT_TONES[result]].text;
  const textColor = isSelected ? palette.onPrimary : toneColor;
  const frameColors = isSelected
    ? { backgroundColor: toneColor, borderColor: toneColor }
    : { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <Touchable
      role="radio"
      aria-label={itemName === undefined ? label : `${label}: ${itemName}`}
      aria-checked={isSelected}
      onPress={() => onPress(result)}
      style={[styles.button, frameColors]}
    >
      <Icon glyph={RESULT_GLYPHS[result]} size={18} color={textColor} />
      <AppText variant="smallButton" color={textColor}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ResultButtons({
  itemName,
  results = INSPECTION_RESULTS,
  value,
  onPress,
}: ResultButtonsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Result" style={styles.group}>
      {results.map((result) => (
        <ResultButton
          key={result}
          {...{ itemName, result, onPress }}
          isSelected={result === value}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
