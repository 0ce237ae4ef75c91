import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function EditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
