import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VenueType } from '@/api/generated/types.gen';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { setTypeFilter, useMapFiltersStore } from '@/stores/mapFilters';
import { venueTypeStyles } from '@/theme/categories';

export function TypeChips(): ReactNode {
  const { t } = useTranslation();
  const selectedType = useMapFiltersStore(state => state.type);
  return (
    <ChipRow paddingClassName="px-floatingMargin">
      <Chip
        label={t('common.all')}
        isSelected={selectedType === null}
        onPress={() => setTypeFilter(null)}
      />
      {Object.values(VenueType).map(type => (
        <Chip
          key={type}
          label={t(`venueTypeFilters.${type}`)}
          icon={venueTypeStyles[type].icon}
          iconColor={venueTypeStyles[type].color}
          isSelected={type === selectedType}
          onPress={() => setTypeFilter(type === selectedType ? null : type)}
        />
      ))}
    </ChipRow>
  );
}
