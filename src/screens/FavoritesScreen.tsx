import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function FavoritesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
