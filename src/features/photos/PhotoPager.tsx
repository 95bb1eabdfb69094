import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import type { SitePhoto } from '../../domain/records/job';
import { PhotoImage } from './PhotoImage';

interface PhotoPagerProps {
  sitePhotos: readonly SitePhoto[];
  pageIndex: number;
  onPageChange: (sitePhoto: SitePhoto) => void;
}

/** One photo per page. The arrows do what a swipe does, for gloves and screen readers. */
export function PhotoPager({ sitePhotos, pageIndex, onPageChange }: PhotoPagerProps): ReactNode {
  const { palette } = useAppTheme();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<SitePhoto>>(null);
  const [initialPageIndex] = useState(pageIndex);
  const [height, setHeight] = useState(0);
  const arrowColors = { backgroundColor: palette.surface, borderColor: palette.border };

  function selectPage(index: number): void {
    const sitePhoto = sitePhotos[index];
    if (sitePhoto !== undefined) onPageChange(sitePhoto);
  }

  function scrollToPage(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: false });
    selectPage(index);
  }

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={styles.pager}>
      <FlatList
        ref={listRef}
        aria-label="Site photos"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={sitePhotos}
        initialScrollIndex={initialPageIndex}
        // A decoded photo takes about 8 MB, so only the neighbouring pages stay mounted.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
        onScroll={(event) => selectPage(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item }) => (
          <PhotoImage
            isFullSize
            photoId={item.photoId}
            accessibilityLabel={item.caption || 'Site photo'}
            style={[styles.page, { width, height }]}
          />
        )}
      />
      {pageIndex > 0 && (
        <View style={[styles.arrow, styles.previousArrow, arrowColors]}>
          <IconButton
            glyph={ChevronLeft}
            accessibilityLabel="Previous photo"
            onPress={() => scrollToPage(pageIndex - 1)}
          />
        </View>
      )}
      {pageIndex < sitePhotos.length - 1 && (
        <View style={[styles.arrow, styles.nextArrow, arrowColors]}>
          <IconButton
            glyph={ChevronRight}
            accessibilityLabel="Next photo"
            onPress={() => scrollToPage(pageIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { padding: SPACE.lg },
  arrow: { position: 'absolute', bottom: SPACE.lg, borderRadius: RADIUS.control, borderWidth: 1 },
  previousArrow: { left: SPACE.lg },
  nextArrow: { right: SPACE.lg },
});
