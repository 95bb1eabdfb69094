import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SPACE } from '../../core/theme/metrics';

// The status bar, the header, the full card and one field with its message, in dp.
const MIN_HEIGHT_FOR_FULL_CARD = 550;

interface ResultCardProps {
  label: string;
  badge?: ReactNode;
  /** Undefined until the input is valid. */
  result: string | undefined;
  /** Shown after a dash while `result` is undefined. */
  unit: string;
  /** The result in a second unit. */
  convertedResult?: string;
  details: string;
  renderDrawing: (hasLabels: boolean) => ReactNode;
}

/** A calculator's `pinnedContent`. It shrinks when the keyboard leaves too little room. */
export function ResultCard({
  label,
  badge,
  result,
  unit,
  convertedResult,
  details,
  renderDrawing,
}: ResultCardProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const isCompact = height - keyboardHeight < MIN_HEIGHT_FOR_FULL_CARD * fontScale;

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <View accessible aria-live="polite" style={isCompact && styles.compactTexts}>
        <View style={[styles.labels, !isCompact && styles.spacedLabels]}>
          <AppText variant="section">{label}</AppText>
          {badge}
        </View>
        <View style={styles.results}>
          <AppText
            variant={isCompact ? 'largeTitle' : 'display'}
            tone={result === undefined ? 'neutral' : undefined}
            maxFontSizeMultiplier={1.3}
            isTabular
          >
            {result ?? `– ${unit}`}
          </AppText>
          {convertedResult !== undefined && (
            <AppText
              variant={isCompact ? 'smallTitle' : 'title'}
              maxFontSizeMultiplier={1.3}
              isTabular
            >
              {convertedResult}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" numberOfLines={2}>
          {details}
        </AppText>
      </View>
      <View aria-hidden style={isCompact ? styles.thumbnail : styles.drawing}>
        {renderDrawing(!isCompact)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.lg, marginTop: SPACE.lg, paddingBottom: SPACE.sm, gap: 0 },
  compactCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginTop: SPACE.sm,
    padding: SPACE.md,
    paddingTop: SPACE.sm,
  },
  compactTexts: { flexShrink: 1 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  spacedLabels: { justifyContent: 'space-between' },
  results: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  drawing: { height: 108, marginTop: SPACE.xs },
  thumbnail: { flex: 1, minWidth: 52, height: 64 },
});
