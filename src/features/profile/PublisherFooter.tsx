import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrnamentDivider } from '@/components/ui/ornaments';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

/** Presents the app as the ministry's official one, and leads to the About screen. */
export function PublisherFooter({ isTaglineHidden }: { isTaglineHidden?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="items-center gap-0.5 pt-2">
      <OrnamentDivider className="mb-2" />
      {!isTaglineHidden && (
        <Text variant="small" color="onSurfaceVariant" className="text-center">
          {t('app.tagline')}
        </Text>
      )}
      <Text variant="small" color="onSurfaceMuted" className="text-center">
        {t('app.publisher')}
      </Text>
      <TextButton label={t('profile.about.title')} onPress={() => navigation.navigate('About')} />
    </View>
  );
}
