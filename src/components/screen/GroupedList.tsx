import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import { SectionHeader } from '../Section';

// By default, FlashList fills the viewport two rows at a time and lays out after each pair.
const INITIAL_BATCH_ROW_COUNT = 10;
// FlashList's default on iOS and Android. Every row within this distance renders on each keystroke.
const DRAW_DISTANCE = 250;

export interface ListGroup<Item> {
  title?: string;
  items: readonly Item[];
}

export interface GroupedListProps<Item> extends Pick<ScrollViewProps, 'refreshControl'> {
  /** A group without items is left out. */
  groups: readonly ListGroup<Item>[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must not keep state. */
  renderItem: (item: Item) => ReactNode;
  /** `rows` draws one card around each group. `cards` spaces out items that are cards themselves. */
  appearance?: 'rows' | 'cards';
  /** Stays in view above the list: a search field and filter chips. */
  toolbar?: ReactNode;
  /** Scrolls with the list, such as the top of a detail screen. */
  header?: ReactNode;
  /** Scrolls with the list, after its last row or `emptyState`. */
  footer?: ReactNode;
  emptyState?: ReactNode;
  /** The list returns to its top when this changes. */
  filterKey?: string;
  /** Tracks the first visible row's index, which the list restores when it is mounted again. */
  scrollIndexRef?: RefObject<number>;
}

type ListEntry<Item> =
  | { kind: 'title'; title: string }
  | { kind: 'item'; item: Item; isFirst: boolean; isLast: boolean };

function flattenGroup<Item>({ title, items }: ListGroup<Item>): ListEntry<Item>[] {
  const entries = items.map((item, index): ListEntry<Item> => {
    return { kind: 'item', item, isFirst: index === 0, isLast: index === items.length - 1 };
  });
  return title && items.length > 0 ? [{ kind: 'title', title }, ...entries] : entries;
}

/** The virtualised list for anything that can grow. */
export function GroupedList<Item>({
  groups,
  getKey,
  renderItem,
  appearance = 'rows',
  toolbar,
  header,
  footer,
  emptyState,
  filterKey,
  scrollIndexRef,
  refreshControl,
}: GroupedListProps<Item>): ReactNode {
  const { palette } = useAppTheme();
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);
  const entries = groups.flatMap(flattenGroup);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function saveScrollIndex(): void {
    const list = listRef.current;
    if (scrollIndexRef && list) scrollIndexRef.current = list.getFirstVisibleIndex();
  }

  function restoreScrollIndex(): void {
    const index = scrollIndexRef?.current ?? 0;
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }

  function renderEntry(entry: ListEntry<Item>, index: number): ReactNode {
    if (entry.kind === 'title') {
      return <SectionHeader title={entry.title} isCompact={index === 0} />;
    }
    if (appearance === 'cards') {
      return <View style={!entry.isLast && styles.cardGap}>{renderItem(entry.item)}</View>;
    }
    const colors = { backgroundColor: palette.surface, borderColor: palette.border };
    const corners = [entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow];
    return <View style={[styles.row, colors, corners]}>{renderItem(entry.item)}</View>;
  }

  const headerView = header ? <View style={styles.header}>{header}</View> : null;
  const footerView = footer ? <View style={styles.footer}>{footer}</View> : null;
  const contentStyle = { padding: SPACE.lg, paddingTop: toolbar ? SPACE.xs : SPACE.lg };

  return (
    <View style={styles.fill}>
      {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
      {entries.length === 0 ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.emptyContent, contentStyle]}
        >
          {headerView}
          {emptyState}
          {footerView}
        </ScrollView>
      ) : (
        <FlashList
          ref={listRef}
          refreshControl={refreshControl}
          data={entries}
          keyExtractor={(entry) => (entry.kind === 'title' ? entry.title : getKey(entry.item))}
          getItemType={(entry) => entry.kind}
          renderItem={({ item, index }) => <>{renderEntry(item, index)}</>}
          ListHeaderComponent={headerView}
          ListFooterComponent={footerView}
          onScroll={saveScrollIndex}
          onLoad={restoreScrollIndex}
          // Lets a keyboard scroll a list that contains no control.
          tabIndex={0}
          overrideProps={{ initialDrawBatchSize: INITIAL_BATCH_ROW_COUNT }}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm, gap: 8 },
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  footer: { gap: SPACE.md, paddingTop: SPACE.md },
  emptyContent: { flexGrow: 1 },
  cardGap: { paddingBottom: SPACE.sm },
  // FlashList ignores a 1 px change of height, so padding replaces the top border of later rows.
  row: { borderWidth: 1, borderTopWidth: 0, paddingTop: 1, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    paddingTop: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
