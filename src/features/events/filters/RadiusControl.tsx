import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/toast';
import { useRequestLocation } from '@/components/useRequestLocation';
import { useFormat } from '@/i18n/useFormat';
import { useCoordinates } from '@/stores/location';
import { ActionNote } from '@/components/ui/ActionNote';
import { RADIUS_OPTIONS_KM } from './eventFilters';
import { updateFilters } from './filterStore';

export function RadiusControl({ value }: { value: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const requestLocation = useRequestLocation();
  const isDisabled = useCoordinates() === null;

  async function enableLocation(): Promise<void> {
    if (await requestLocation()) showToast(t('map.location.searching'));
  }

  return (
    <View>
      <SegmentedControl
        label={t('events.filters.distance')}
        options={[
          ...RADIUS_OPTIONS_KM.map(radiusKm => ({
            value: radiusKm,
            label: formatDistance(radiusKm),
            isDisabled,
          })),
          { value: null, label: t('events.filters.allCountry') },
        ]}
        value={value}
        onChange={radiusKm => updateFilters({ radiusKm })}
      />
      {isDisabled && (
        <ActionNote
          icon={LocateOff}
          text={t('events.filters.locationHint')}
          actionLabel={t('events.filters.allowLocation')}
          onPress={enableLocation}
        />
      )}
    </View>
  );
}
