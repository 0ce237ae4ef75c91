import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Switch } from '@/components/ui/Switch';
import { TextButton } from '@/components/ui/TextButton';
import type { Day } from '@/i18n/bishkekTime';
import { CategoryGrid } from './CategoryGrid';
import { DateRangeFields } from './DateRangeFields';
import type { EventFilters } from './eventFilters';
import { resetFilters, updateFilters } from './filterStore';
import { RadiusControl } from './RadiusControl';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filters: EventFilters;
  today: Day;
}

/** Each change applies at once, so the list has loaded by the time the sheet closes. */
export function FilterSheet({ isOpen, onClose, filters, today }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('events.filters.title')}
      trailing={<TextButton label={t('events.filters.reset')} onPress={resetFilters} />}
    >
      <SectionLabel title={t('events.filters.dates')} />
      <DateRangeFields value={filters.dates} today={today} />
      <SectionLabel title={t('events.filters.category')} className="mt-2" />
      <CategoryGrid value={filters.category} />
      <SectionLabel title={t('events.filters.distance')} className="mt-2" />
      <RadiusControl value={filters.radiusKm} />
      <Switch
        icon={Ticket}
        iconColor="success"
        label={t('events.filters.freeOnly')}
        isOn={filters.isFreeOnly}
        onChange={isFreeOnly => updateFilters({ isFreeOnly })}
      />
      <Button label={t('events.filters.show')} onPress={onClose} />
    </Sheet>
  );
}
