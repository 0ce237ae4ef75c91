import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function EventScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
