import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH_TARGET } from '../core/theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Such as `{ label: '+ Add', accessibilityLabel: 'Add task', onPress }`. */
  action?: { label: string; accessibilityLabel: string; onPress: () => void } | false;
  /** Drops most of the space above, for the first header of a list. */
  isCompact?: boolean;
}

export function SectionHeader({ title, action, isCompact }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="label" tone="ok">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** A labelled block, as a direct child of `Screen`. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as a touch target, which already separates it from the block above.
  section: { marginTop: -SPACE.md },
  header: { flexDirection: 'row', alignItems: 'flex-end', minHeight: TOUCH_TARGET.standard },
  compactHeader: { minHeight: 34 },
  title: { flex: 1, paddingBottom: 10 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingLeft: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.chip,
  },
  content: { gap: SPACE.sm },
});
