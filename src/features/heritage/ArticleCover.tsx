import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ArticleSummary, MediaSize } from '@/api/generated/types.gen';
import { MediaImage } from '@/components/MediaImage';
import { Mark } from '@/components/ui/Mark';

const MARK_SIZE = 48;

interface ArticleCoverProps {
  article: Pick<ArticleSummary, 'coverKey'>;
  size?: MediaSize;
  className: string;
}

/** The article's first image, or the app's mark for an article without one. */
export function ArticleCover({
  article,
  size = 'thumbnail',
  className,
}: ArticleCoverProps): ReactNode {
  if (article.coverKey) {
    return (
      <MediaImage mediaKey={article.coverKey} size={size} kind="article" className={className} />
    );
  }
  return (
    <View className={clsx('items-center justify-center bg-indigo', className)}>
      <Mark size={MARK_SIZE} />
    </View>
  );
}
