import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getModerationCountsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { IconButton } from '@/components/ui/IconButton';

export function ModerationButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts } = useQuery({ ...getModerationCountsOptions(), staleTime: 0 });
  return (
    <IconButton
      icon={Flag}
      label={t('moderation.title')}
      badgeCount={counts?.reported}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
