import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../core/theme/appTheme';
import { SPACE } from '../../core/theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useAnnouncement } from '../useAnnouncement';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Fills the screen's height and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  /** Also called while the keyboard changes the scroll view's height. */
  onScrollViewLayout?: () => void;
  children: ReactNode;
}

/** A bottom sheet. Open while it is mounted. */
export function Sheet({
  title,
  onDismiss,
  isFullHeight,
  footer,
  scrollViewRef,
  onScrollViewLayout,
  children,
}: SheetProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  const sheetStyle = {
    flexGrow: isFullHeight ? 1 : 0,
    marginTop: insets.top + SPACE.sm,
    paddingBottom: insets.bottom,
    backgroundColor: palette.page,
    borderColor: palette.border,
  };
  const headerStyle = isFullHeight && { borderBottomWidth: 1, borderColor: palette.border };
  const footerStyle = isFullHeight && { borderTopWidth: 1, borderColor: palette.border };

  return (
    <Overlay onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.keyboardFrame}
      >
        <View role="dialog" aria-label={title} style={[styles.sheet, sheetStyle]}>
          <View style={[styles.header, headerStyle]}>
            <AppText variant="smallTitle" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton glyph={X} accessibilityLabel="Close" onPress={onDismiss} />
          </View>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              ref={scrollViewRef}
              onLayout={onScrollViewLayout}
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {Boolean(footer) && <View style={[styles.content, footerStyle]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  keyboardFrame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20, borderTopWidth: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: SPACE.lg },
  title: { flex: 1 },
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
});
