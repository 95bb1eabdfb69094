import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import type { Tone } from '../../core/theme/palette';
import { AppText } from '../AppText';
import type { Glyph } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { useAnnouncement } from '../useAnnouncement';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  glyph: Glyph;
  tone: Tone;
  /** Without it, only the dialog's own buttons close it. */
  onDismiss?: () => void;
  /** The buttons, main action first. */
  children: ReactNode;
}

/** Open while it is mounted. For a yes-or-no question, use `useConfirmation`. */
export function Dialog({
  title,
  message,
  glyph,
  tone,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(title);
  const margins = { marginTop: insets.top, marginBottom: insets.bottom };
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <Overlay onDismiss={onDismiss} style={styles.overlay}>
      <View role="alertdialog" aria-label={title} style={[styles.dialog, margins, colors]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <IconTile glyph={glyph} tone={tone} />
          <AppText variant="dialogTitle" role="heading">
            {title}
          </AppText>
          <AppText color={palette.secondaryText}>{message}</AppText>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACE.xl, paddingVertical: SPACE.lg },
  dialog: { flexShrink: 1, borderRadius: RADIUS.card, borderWidth: 1 },
  content: { padding: 20, gap: SPACE.md },
});
