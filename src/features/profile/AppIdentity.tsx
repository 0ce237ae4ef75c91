import Constants from 'expo-constants';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { Mark } from '@/components/ui/Mark';
import { OrnamentDivider } from '@/components/ui/ornaments';
import { Text } from '@/components/ui/Text';

const MARK_SIZE = 84;

export function AppIdentity(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-5">
      <View className="items-center gap-1">
        <Mark size={MARK_SIZE} />
        <Text role="heading" variant="display" className="mt-1">
          {t('app.name')}
        </Text>
        <Text variant="lead" color="onSurfaceVariant" className="text-center">
          {t('app.tagline')}
        </Text>
        <Text variant="small" color="onSurfaceMuted">
          {t('profile.about.version', { version: Constants.expoConfig?.version })}
        </Text>
        <OrnamentDivider className="my-2" />
        <Text color="onSurfaceVariant" className="text-center">
          {t('profile.about.description')}
        </Text>
      </View>
      <Group>
        <ListRow
          icon={Landmark}
          title={t('app.publisher')}
          subtitle={t('profile.about.publisher')}
        />
      </Group>
    </View>
  );
}
