import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppTheme } from '../core/theme/appTheme';
import { SPACE } from '../core/theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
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

export function LoadingState({ title }: { title: string }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <EmptyState
      drawing={<ActivityIndicator aria-label="Loading" size="large" color={palette.primary} />}
      title={title}
      message="This should only take a moment."
    />
  );
}

/** The wrapping `View` keeps it at the top, above the keyboard. */
export function NoSearchResults({ query }: { query: string }): ReactNode {
  return (
    <View>
      <EmptyState
        drawing={<IconTile glyph={SearchX} tone="neutral" size={64} />}
        title="Nothing found"
        message={`Nothing here matches “${query.trim()}”. Check the spelling or try fewer words.`}
      />
    </View>
  );
}

interface NoFilterResultsProps extends Pick<EmptyStateProps, 'title' | 'message'> {
  resetLabel: string;
  onReset: () => void;
}

/** Positioned like `NoSearchResults`. */
export function NoFilterResults({
  resetLabel,
  onReset,
  ...texts
}: NoFilterResultsProps): ReactNode {
  return (
    <View>
      <EmptyState drawing={<IconTile glyph={ListFilter} tone="neutral" size={64} />} {...texts}>
        <Button
          label={resetLabel}
          variant="outlined"
          size="standard"
          onPress={onReset}
          style={styles.resetButton}
        />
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
  resetButton: { paddingHorizontal: SPACE.xl },
});
