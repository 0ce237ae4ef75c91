import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';

export function SettingsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      variant="overlay"
      icon={Settings}
      label={t('profile.settings.title')}
      onPress={() => navigation.navigate('Settings')}
      className="ml-auto"
    />
  );
}
