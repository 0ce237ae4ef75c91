import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Mark } from '@/components/ui/Mark';
import { SearchField } from '@/components/ui/SearchField';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { setSearchText, useMapFiltersStore } from '@/stores/mapFilters';

/** The server's limit on `q`. */
const MAX_SEARCH_LENGTH = 200;

const mark = <Mark size={32} />;

export function MapSearchField({ onSearch }: { onSearch: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const searchText = useMapFiltersStore(state => state.searchText);

  function handleChangeText(text: string): void {
    setSearchText(text);
    if (text) onSearch();
  }

  return (
    <SearchField
      leading={mark}
      placeholder={t(hasLargeText ? 'map.shortSearchPlaceholder' : 'map.searchPlaceholder')}
      value={searchText}
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={handleChangeText}
      onFocus={onSearch}
      className="mx-floatingMargin"
    />
  );
}
