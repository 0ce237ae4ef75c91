import type { ReactNode } from 'react';
import { CodeFlow } from '@/features/auth/code/CodeFlow';
import type { ScreenProps } from '@/navigation/types';

export function EmailCodeScreen({ navigation, route }: ScreenProps<'EmailCode'>): ReactNode {
  /** Also closes the form that requested the code, unless that form is the Profile tab. */
  function closeFlow(): void {
    const openerName = navigation.getState().routes.at(-2)?.name;
    navigation.pop(openerName === 'Tabs' ? 1 : 2);
  }

  return <CodeFlow {...route.params} onComplete={closeFlow} />;
}
