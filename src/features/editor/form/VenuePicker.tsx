import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { EditorListItem } from '@/api/generated/types.gen';
import { PagedList } from '@/components/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Divider } from '@/components/ui/Group';
import { IconButton } from '@/components/ui/IconButton';
import { useBottomInset } from '@/components/ui/insets';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { sizes } from '@/theme/tokens';
import { ContentRow } from '../list/ContentRow';
import { MAX_SEARCH_LENGTH, useContentList } from '../list/useContentList';

interface VenuePickerProps {
  onPick: (venue: EditorListItem) => void;
  onClose: () => void;
}

/** A full-screen search over the venues of every status. It opens on mount. */
export function VenuePicker({ onPick, onClose }: VenuePickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useContentList('venues', searchText);
  const bottomInset = useBottomInset();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={t('editor.fields.venue')}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Screen>
          <View className="flex-row items-center gap-2 px-floatingMargin py-2">
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            <SearchField
              autoFocus
              placeholder={t('editor.form.searchVenue')}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
              className="flex-1"
            />
          </View>
          <PagedList
            query={query}
            data={query.data}
            keyExtractor={item => item.id}
            renderItem={({ item }) => <ContentRow kind="venues" item={item} onPress={onPick} />}
            ItemSeparatorComponent={Divider}
            emptyState={
              <EmptyState
                isCompact
                icon={SearchX}
                title={t('editor.list.noMatches')}
                message={t('editor.form.noVenueHint')}
              />
            }
            keyboardDismissMode="on-drag"
            contentContainerStyle={{
              paddingHorizontal: sizes.screenMargin,
              paddingBottom: bottomInset,
            }}
          />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
