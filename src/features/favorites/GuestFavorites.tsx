import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useTabListPadding } from '@/components/ui/insets';
import { OrnamentDivider } from '@/components/ui/ornaments';
import { ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { FannedImages } from './FannedImages';

export function GuestFavorites(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useTabListPadding();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <ScreenHeader title={t('tabs.favorites')} />
      <ScrollView contentContainerClassName="grow">
        <View className="grow justify-center gap-2 px-screenMargin pt-2" style={{ paddingBottom }}>
          {!hasLargeText && (
            <>
              <FannedImages />
              <OrnamentDivider className="mt-4" />
            </>
          )}
          <Text role="heading" variant="heading1" className="text-center">
            {t('favorites.guest.title')}
          </Text>
          <Text color="onSurfaceVariant" className="mb-2 text-center">
            {t('favorites.guest.message')}
          </Text>
          <Button label={t('auth.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <Button
            variant="secondary"
            label={t('auth.signUp')}
            onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
          />
        </View>
      </ScrollView>
    </>
  );
}
