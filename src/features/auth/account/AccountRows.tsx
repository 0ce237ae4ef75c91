import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@/api/generated/types.gen';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useRequireConnection } from '@/components/useRequireConnection';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutRow } from './SignOutRow';

export function AccountRows({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireConnection = useRequireConnection();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  return (
    <>
      <Group>
        <ListRow
          icon={UserRoundPen}
          title={t('auth.displayName')}
          subtitle={user.displayName}
          hasChevron
          onPress={() => navigation.navigate('DisplayName')}
        />
        <ListRow
          icon={KeyRound}
          title={user.hasPassword ? t('auth.password.change') : t('auth.password.set')}
          hasChevron
          onPress={() => navigation.navigate('Password')}
        />
        <SignOutRow />
        <ListRow
          icon={Trash}
          title={t('auth.deletion.action')}
          isDestructive
          hasChevron
          onPress={requireConnection(() => setIsDeletionOpen(true))}
        />
      </Group>
      <DeleteAccountDialog isOpen={isDeletionOpen} onClose={() => setIsDeletionOpen(false)} />
    </>
  );
}
