import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '../../components/IconButton';
import { useAppTheme } from '../../core/theme/appTheme';
import { RADIUS, SPACE } from '../../core/theme/metrics';
import type { SitePhoto } from '../../domain/records/job';
import { PhotoImage } from './PhotoImage';

interface PhotoPagerProps {
  sitePhotos: SitePhoto[];
  pageIndex: number;
  onPageChange: (sitePhotoId: string) => void;
}

/** One zoomable photo per page. The arrows do what a swipe does, for gloves and screen readers. */
export function PhotoPager({ sitePhotos, pageIndex, onPageChange }: PhotoPagerProps): ReactNode {
  const { palette } = useAppTheme();
  const galleryRef = useRef<GalleryRefType>(null);
  const [{ width, height }, setPageSize] = useState({ width: 0, height: 0 });
  const arrowColors = { backgroundColor: palette.surface, borderColor: palette.border };

  function selectPage(index: number): void {
    const sitePhoto = sitePhotos[index];
    if (sitePhoto !== undefined) onPageChange(sitePhoto.id);
  }

  function showPage(index: number): void {
    galleryRef.current?.setIndex(index);
    selectPage(index);
  }

  return (
    <View onLayout={(event) => setPageSize(event.nativeEvent.layout)} style={styles.pager}>
      <Gallery
        ref={galleryRef}
        data={sitePhotos}
        initialIndex={pageIndex}
        // A decoded photo takes about 8 MB, so only the neighbouring pages stay mounted.
        windowSize={3}
        maxScale={4}
        tapOnEdgeToItem={false}
        onIndexChange={selectPage}
        renderItem={({ photoId, caption }, index) => (
          <View aria-hidden={index !== pageIndex}>
            <PhotoImage
              isFullSize
              photoId={photoId}
              accessibilityLabel={caption || 'Site photo'}
              style={[styles.page, { width, height }]}
            />
          </View>
        )}
      />
      {pageIndex > 0 && (
        <View style={[styles.arrow, styles.previousArrow, arrowColors]}>
          <IconButton
            glyph={ChevronLeft}
            accessibilityLabel="Previous photo"
            onPress={() => showPage(pageIndex - 1)}
          />
        </View>
      )}
      {pageIndex < sitePhotos.length - 1 && (
        <View style={[styles.arrow, styles.nextArrow, arrowColors]}>
          <IconButton
            glyph={ChevronRight}
            accessibilityLabel="Next photo"
            onPress={() => showPage(pageIndex + 1)}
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
