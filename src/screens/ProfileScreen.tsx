import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';

export function ProfileScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
