import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ArticleFormScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
