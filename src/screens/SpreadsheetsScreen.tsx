import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function SpreadsheetsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
