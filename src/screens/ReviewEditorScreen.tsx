import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ReviewEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
