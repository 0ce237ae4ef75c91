import type { ReactNode } from 'react';
import { COMPACT_HERO_HEIGHT } from '@/components/hero/HeroScreen';
import { HeroSkeleton } from '@/components/hero/HeroSkeleton';
import { LoadErrorScreen } from '@/components/LoadError';
import { EventDescription } from '@/features/events/detail/EventDescription';
import { EventDetail } from '@/features/events/detail/EventDetail';
import { useEvent } from '@/features/events/detail/useEvent';
import type { ScreenProps } from '@/navigation/types';

const POSTER_HEIGHT = 470;

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const { query, event } = useEvent(route.params.eventId);
  if (event) {
    return (
      <EventDetail
        event={event}
        heroHeight={query.isLoadingError ? COMPACT_HERO_HEIGHT : POSTER_HEIGHT}
        description={<EventDescription query={query} />}
      />
    );
  }
  if (query.isError) return <LoadErrorScreen query={query} />;
  return <HeroSkeleton heroHeight={POSTER_HEIGHT} />;
}
