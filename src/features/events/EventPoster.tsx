import type { ReactNode } from 'react';
import type { EventSummary } from '@/api/generated/types.gen';
import { CategoryThumbnail } from '@/components/CategoryThumbnail';
import { eventCategoryStyles } from '@/theme/categories';

interface EventPosterProps {
  event: Pick<EventSummary, 'posterKey' | 'category'>;
  className: string;
}

export function EventPoster({ event, className }: EventPosterProps): ReactNode {
  return (
    <CategoryThumbnail
      mediaKey={event.posterKey}
      categoryStyle={eventCategoryStyles[event.category]}
      className={className}
    />
  );
}
