import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function VenueScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
