import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadError } from '@/components/LoadError';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { resetMapFilters } from '@/stores/mapFilters';
import type { VenueResults } from '../useVenueResults';

/** Says why the list has no rows. */
export function VenueListPlaceholder({ results }: { results: VenueResults }): ReactNode {
  const { t } = useTranslation();
  if (results.failedQuery) return <LoadError query={results.failedQuery} isCompact />;
  if (!results.hasCatalog) {
    return (
      <EmptyState
        isCompact
        icon={MapPinned}
        title={t('map.list.emptyTitle')}
        message={t('map.list.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t('map.list.noMatchTitle')}
      message={t('map.list.noMatchMessage')}
    >
      <Button variant="secondary" label={t('map.list.resetFilters')} onPress={resetMapFilters} />
    </EmptyState>
  );
}
