import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EditorListItem } from '@/api/generated/types.gen';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Group';
import { SearchField } from '@/components/ui/SearchField';
import { sizes } from '@/theme/tokens';
import { contentKinds, type ContentKind } from '../records/contentKinds';
import { ContentFilters } from './ContentFilters';
import { ContentRow } from './ContentRow';
import { MAX_SEARCH_LENGTH, useContentList, type ContentFilter } from './useContentList';
import { useRowMenu } from './useRowMenu';

export function ContentList({ kind }: { kind: ContentKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ContentFilter>({});
  const query = useContentList(kind, searchText, filter);
  const showRowMenu = useRowMenu(kind, openForm);
  const isFiltered = Boolean(searchText || filter.status || filter.missingLanguage);
  // On a short screen, the filters would push a failed list's Retry button out of view.
  const hasFilters = isFiltered || !query.isLoadingError;

  function openForm({ id }: EditorListItem): void {
    navigation.navigate(contentKinds[kind].formRoute, { id });
  }

  function resetFilters(): void {
    setSearchText('');
    setFilter({});
  }

  const emptyState = isFiltered ? (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t('editor.list.noMatches')}
      message={t('editor.list.noMatchesHint')}
    >
      <Button variant="secondary" label={t('editor.list.reset')} onPress={resetFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={contentKinds[kind].icon}
      title={t(`editor.kinds.${kind}.empty`)}
      message={t(`editor.kinds.${kind}.emptyHint`)}
    />
  );

  return (
    <View className="flex-1 gap-1 pt-3">
      <SearchField
        placeholder={t('editor.list.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
        className="mx-screenMargin"
      />
      {hasFilters && <ContentFilters kind={kind} filter={filter} onChange={setFilter} />}
      <PagedList
        scrollResetKey={JSON.stringify([searchText, filter])}
        query={query}
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View className="-mr-3">
            <ContentRow kind={kind} item={item} onPress={openForm} onMenuPress={showRowMenu} />
          </View>
        )}
        ItemSeparatorComponent={Divider}
        emptyState={emptyState}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: sizes.screenMargin }}
      />
    </View>
  );
}
