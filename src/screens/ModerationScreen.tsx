import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModerationQueue } from '@/api/generated/types.gen';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { QueueList } from '@/features/moderation/QueueList';
import { QueueTabs } from '@/features/moderation/QueueTabs';
import type { ScreenProps } from '@/navigation/types';

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>): ReactNode {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<ModerationQueue>('reported');
  return (
    <Screen>
      <NavigationBar
        title={t('moderation.title')}
        trailing={
          <IconButton
            icon={UserRoundX}
            label={t('moderation.suspension.list')}
            onPress={() => navigation.navigate('SuspendedAuthors')}
          />
        }
      />
      <QueueTabs queue={queue} onChange={setQueue} />
      <QueueList key={queue} queue={queue} />
    </Screen>
  );
}
