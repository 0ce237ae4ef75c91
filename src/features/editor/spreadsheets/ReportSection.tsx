import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Group } from '@/components/ui/Group';
import { SectionLabel } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { joinDetails } from '@/i18n/useFormat';

const PAGE_SIZE = 20;

interface ReportSectionProps<Item> {
  title: string;
  items: Item[];
  /** Exceeds the number of `items` when the server capped the list. */
  totalCount: number;
  renderItem: (item: Item, index: number) => ReactNode;
}

export function ReportSection<Item>({
  title,
  items,
  totalCount,
  renderItem,
}: ReportSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  const hasMore = shownCount < items.length;
  return (
    <View className="gap-2">
      <SectionLabel title={joinDetails(title, String(totalCount))} />
      <Group>{items.slice(0, shownCount).map(renderItem)}</Group>
      {hasMore && (
        <TextButton
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          className="self-center"
        />
      )}
      {!hasMore && totalCount > items.length && (
        <Text variant="small" color="onSurfaceMuted" className="text-center">
          {t('editor.spreadsheets.truncated', { value: items.length })}
        </Text>
      )}
    </View>
  );
}
