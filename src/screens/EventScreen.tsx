import type { ReactNode } from 'react';
import { HeroSkeleton } from '@/components/hero/HeroSkeleton';
import { LoadErrorScreen } from '@/components/LoadError';
import { EventDescription } from '@/features/events/detail/EventDescription';
import { EventDetail, POSTER_HEIGHT } from '@/features/events/detail/EventDetail';
import { useEvent } from '@/features/events/detail/useEvent';
import type { ScreenProps } from '@/navigation/types';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const { query, event } = useEvent(route.params.eventId);
  if (event) return <EventDetail event={event} description={<EventDescription query={query} />} />;
  if (query.isError) return <LoadErrorScreen query={query} />;
  return <HeroSkeleton heroHeight={POSTER_HEIGHT} />;
}
