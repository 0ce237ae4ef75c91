import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getEventOptions } from '@/api/generated/@tanstack/react-query.gen';
import { HeroSkeleton } from '@/components/hero/HeroSkeleton';
import { LoadErrorScreen } from '@/components/LoadError';
import { EventDetail, POSTER_HEIGHT } from '@/features/events/detail/EventDetail';
import type { ScreenProps } from '@/navigation/types';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactNode {
  const query = useQuery(getEventOptions({ path: { id: route.params.eventId } }));
  if (query.data) return <EventDetail event={query.data} />;
  if (query.isError) return <LoadErrorScreen query={query} />;
  return <HeroSkeleton heroHeight={POSTER_HEIGHT} />;
}
