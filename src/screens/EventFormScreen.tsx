import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function EventFormScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
