import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { EventSummary } from '@/api/generated/types.gen';
import { MediaImage } from '@/components/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { eventCategoryStyles } from '@/theme/categories';
import { getTint } from '@/theme/tokens';

interface EventPosterProps {
  event: Pick<EventSummary, 'posterKey' | 'category'>;
  className: string;
}

/** The poster's thumbnail, or the category's icon for an event without one. */
export function EventPoster({ event, className }: EventPosterProps): ReactNode {
  if (event.posterKey) {
    return <MediaImage mediaKey={event.posterKey} size="thumbnail" className={className} />;
  }
  const { icon, color } = eventCategoryStyles[event.category];
  return (
    <View
      className={clsx('items-center justify-center', className)}
      style={{ backgroundColor: getTint(color, 0.13) }}
    >
      <Icon icon={icon} size="huge" color={color} />
    </View>
  );
}
