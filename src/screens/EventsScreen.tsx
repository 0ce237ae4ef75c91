import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function EventsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
