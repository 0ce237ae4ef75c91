import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function VenueReviewsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
