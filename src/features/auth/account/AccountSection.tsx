import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionHeader';
import { useSessionStore } from '@/stores/session';
import { requestSignIn } from '@/stores/signInRequest';
import { AccountRows } from './AccountRows';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const user = useSessionStore(state => state.session?.user);
  return (
    <View className="gap-2">
      <SectionLabel title={t('auth.account.title')} />
      {user ? (
        <AccountRows user={user} />
      ) : (
        <Group>
          <ListRow
            icon={LogIn}
            title={t('auth.signIn')}
            subtitle={t('auth.account.guestHint')}
            hasChevron
            onPress={requestSignIn}
          />
        </Group>
      )}
    </View>
  );
}
