import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TourScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
