import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, useWindowDimensions, View } from 'react-native';
import type { StorageKind } from '@/offline/storage/names';
import { ImagePlaceholder } from '../ImagePlaceholder';
import { MediaImage } from '../MediaImage';
import { PhotoViewer } from '../photoViewer/PhotoViewer';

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
  const [height, setHeight] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  if (imageKeys.length === 0) return <ImagePlaceholder />;
  return (
    <>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={imageKeys}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={t('photo.position', { position: index + 1, total: imageKeys.length })}
            onPress={() => setViewerIndex(index)}
            style={{ width, height }}
          >
            <MediaImage mediaKey={item} size="preview" kind={kind} className="flex-1" />
          </Pressable>
        )}
      />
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
