import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function VenueEventsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
