import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function TourFormScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
