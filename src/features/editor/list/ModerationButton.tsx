import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationCounts } from '@/components/reviews/useModerationCounts';
import { IconButton } from '@/components/ui/IconButton';

export function ModerationButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useModerationCounts();
  return (
    <IconButton
      icon={Flag}
      label={t('moderation.title')}
      badgeCount={counts?.reported}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
