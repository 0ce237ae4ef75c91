import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import type { StorageKind } from '@/offline/storage/names';
import { MediaImage } from '../MediaImage';
import { PhotoViewer } from '../photoViewer/PhotoViewer';

const SCROLL_THROTTLE_MS = 16;

function PageDots({ pageCount, pageIndex }: { pageCount: number; pageIndex: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="absolute bottom-9 right-screenMargin z-10 flex-row gap-1 rounded-full bg-overlayLight p-1.5"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-1.5 rounded-full',
            index === pageIndex ? 'w-4.5 bg-accentLight' : 'w-1.5 bg-onSurfaceMuted',
          )}
        />
      ))}
    </View>
  );
}

interface ImageCarouselProps {
  imageKeys: string[];
  kind?: StorageKind;
}

/** The paging hero of a `HeroScreen`. A tap opens the full-screen viewer. */
export function ImageCarousel({ imageKeys, kind }: ImageCarouselProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {imageKeys.map((imageKey, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={t('photo.position', { position: index + 1, total: imageKeys.length })}
            onPress={() => setViewerIndex(index)}
            className="h-full"
            style={{ width }}
          >
            {/* Only the visible image and its neighbors are downloaded. */}
            {Math.abs(index - pageIndex) <= 1 && (
              <MediaImage mediaKey={imageKey} size="preview" kind={kind} className="flex-1" />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {imageKeys.length > 1 && <PageDots pageCount={imageKeys.length} pageIndex={pageIndex} />}
      {viewerIndex !== null && (
        <PhotoViewer
          photoKeys={imageKeys}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}
