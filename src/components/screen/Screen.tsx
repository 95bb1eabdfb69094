import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../core/theme/appTheme';
import { SPACE } from '../../core/theme/metrics';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SyncBars } from './SyncBars';

export interface ScreenProps extends Omit<ScreenHeaderProps, 'title'> {
  /** Null for a screen without a header. */
  title: string | null;
  /** False when `children` is a `GroupedList` or fills the screen in another way. */
  isScrollable?: boolean;
  /** Stays in view above the scrolling content, such as a calculator's result. */
  pinnedContent?: ReactNode;
  /** The main button. On a scrollable screen it stays above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  hasUnsavedWorkBar?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The frame of every screen. It owns the safe areas, the header, scrolling and the keyboard. */
export function Screen({
  title,
  variant,
  headerActions,
  isScrollable = true,
  pinnedContent,
  footer,
  refreshControl,
  hasUnsavedWorkBar = true,
  scrollViewRef,
  children,
}: ScreenProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  // On a tab, the tab bar covers the bottom inset.
  const isTab = variant === 'tab';
  const bottomInset = isTab ? 0 : insets.bottom;
  const screenStyle = {
    paddingTop: insets.top,
    paddingBottom: footer ? 0 : bottomInset,
    backgroundColor: palette.page,
  };
  const footerStyle = {
    paddingBottom: bottomInset + (isTab ? SPACE.sm : SPACE.md),
    paddingTop: isTab ? SPACE.sm : SPACE.md,
    backgroundColor: isTab ? palette.page : palette.surface,
    borderColor: palette.border,
  };

  return (
    <View style={[styles.fill, screenStyle]}>
      {title !== null && (
        <ScreenHeader title={title} variant={variant} headerActions={headerActions} />
      )}
      <SyncBars hasUnsavedWorkBar={hasUnsavedWorkBar} />
      {pinnedContent}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          refreshControl={refreshControl}
          bottomOffset={footerHeight + SPACE.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {Boolean(footer) && (
        <KeyboardStickyView enabled={isScrollable && !isTab} offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, footerStyle]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, gap: SPACE.sm, borderTopWidth: 1 },
});
