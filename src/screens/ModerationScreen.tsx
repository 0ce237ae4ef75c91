import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ModerationScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
