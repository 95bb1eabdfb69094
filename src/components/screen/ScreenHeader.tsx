import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { SPACE, TOUCH_TARGET } from '../../core/theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { goBack } from './goBack';

export interface ScreenHeaderProps {
  title: string;
  /** `tab` and `root` (no tab bar) have a large title, `stack` has Back and `modal` has Close. */
  variant?: 'tab' | 'root' | 'stack' | 'modal';
  /** `IconButton`s or an `OverflowMenu`. */
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'stack',
  headerActions,
}: ScreenHeaderProps): ReactNode {
  const { palette } = useAppTheme();
  const hasLargeTitle = variant === 'tab' || variant === 'root';
  return (
    <View style={[styles.header, { borderColor: palette.border }]}>
      {variant === 'stack' && (
        <IconButton glyph={ChevronLeft} accessibilityLabel="Back" onPress={goBack} />
      )}
      {variant === 'modal' && <IconButton glyph={X} accessibilityLabel="Close" onPress={goBack} />}
      <AppText
        variant={hasLargeTitle ? 'title' : 'smallTitle'}
        role="heading"
        isCentered={!hasLargeTitle}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, hasLargeTitle && styles.largeTitle]}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{headerActions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
  largeTitle: { paddingLeft: SPACE.md },
  actions: { flexDirection: 'row', minWidth: TOUCH_TARGET.standard },
});
