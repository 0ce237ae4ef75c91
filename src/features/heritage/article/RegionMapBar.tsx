import { StackActions, useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Region } from '@/api/generated/types.gen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { showRegionOnMap } from '@/stores/mapFilters';

export function RegionMapBar({ region }: { region: Region }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openMap(): void {
    showRegionOnMap(region);
    // `navigate` would push a second set of tabs.
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
  }

  return (
    <ActionBar>
      <Button icon={MapIcon} label={t('heritage.showOnMap')} onPress={openMap} className="flex-1" />
    </ActionBar>
  );
}
