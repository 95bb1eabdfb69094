import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { SPACE } from '../core/theme/metrics';
import { AppText } from './AppText';
import { IconTile } from './icons/IconTile';
import { TreeDrawing } from './icons/TreeDrawing';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the tree. */
  drawing?: ReactNode;
  children?: ReactNode;
}

/** Fills the free space of a screen. Its create button goes in the screen's footer. */
export function EmptyState({ title, message, drawing, children }: EmptyStateProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={styles.container}>
      {drawing ?? <TreeDrawing />}
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color={palette.secondaryText} isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

export function NoSearchResults({
  query,
  children,
}: {
  query: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View>
      <EmptyState
        drawing={<IconTile glyph={SearchX} tone="neutral" size={64} />}
        title="Nothing found"
        message={`Nothing here matches “${query.trim()}”. Check the spelling or try fewer words.`}
      >
        {children}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xl,
  },
  message: { width: '100%', maxWidth: 310 },
});
