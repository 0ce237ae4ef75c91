import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOffline } from '@/offline/connectivity';
import { resetFilters } from '../filters/filterStore';

interface NoEventsStateProps {
  isFiltered: boolean;
  onChangeDates: () => void;
}

export function NoEventsState({ isFiltered, onChangeDates }: NoEventsStateProps): ReactNode {
  const { t } = useTranslation();
  if (useIsOffline()) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('events.empty.title')}
        message={t('events.empty.offlineMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title={t(isFiltered ? 'events.empty.filteredTitle' : 'events.empty.title')}
      message={t(isFiltered ? 'events.empty.filteredMessage' : 'events.empty.message')}
    >
      {isFiltered && <Button label={t('events.filters.resetAll')} onPress={resetFilters} />}
      <Button variant="secondary" label={t('events.filters.changeDates')} onPress={onChangeDates} />
    </EmptyState>
  );
}
