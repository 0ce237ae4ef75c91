import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function HeritageScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
