import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Region } from '@/api/generated/types.gen';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { setRegionFilter, useMapFiltersStore } from '@/stores/mapFilters';
import { MAX_OVERLAY_FONT_SCALE } from '@/theme/tokens';

const OPTIONS = [null, ...Object.values(Region)];

export const RegionFilter = memo(function RegionFilter(): ReactNode {
  const { t } = useTranslation();
  const selectedRegion = useMapFiltersStore(state => state.region);
  const [isOpen, setIsOpen] = useState(false);
  const label = selectedRegion ? t(`shortRegions.${selectedRegion}`) : t('map.allRegions');

  function selectRegion(region: Region | null): void {
    setRegionFilter(region);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${t('map.region')}: ${label}`}
        onPress={() => setIsOpen(true)}
        className="min-h-touchTarget shrink flex-row items-center gap-1"
      >
        <Text
          variant="smallMedium"
          color="accentLight"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
        <Icon icon={ChevronDown} size="compact" color="accentLight" />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('map.region')}>
        <Group>
          {OPTIONS.map(region => (
            <RadioRow
              key={region ?? 'all'}
              title={region ? t(`regions.${region}`) : t('map.allRegions')}
              isSelected={region === selectedRegion}
              onSelect={() => selectRegion(region)}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
});
