import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function VenueFormScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
