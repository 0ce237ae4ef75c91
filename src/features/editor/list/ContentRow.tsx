import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EditorListItem } from '@/api/generated/types.gen';
import { getNameVariant, shortenLongName } from '@/components/longName';
import { MediaImage } from '@/components/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useLocalize } from '@/i18n/localize';
import { joinDetails, useFormat } from '@/i18n/useFormat';
import { contentKinds, type ContentKind } from '../records/contentKinds';
import { LanguageStatus } from '../records/LanguageStatus';
import { StatusLabel } from '../records/StatusLabel';
import { useStartTimeFormat } from '../records/useStartTimeFormat';

interface ContentRowProps {
  kind: ContentKind;
  item: EditorListItem;
  onPress: (item: EditorListItem) => void;
  onMenuPress?: (item: EditorListItem) => void;
}

function Thumbnail({ kind, item }: Pick<ContentRowProps, 'kind' | 'item'>): ReactNode {
  return item.coverKey ? (
    <MediaImage mediaKey={item.coverKey} size="thumbnail" className="h-18 w-18 rounded-control" />
  ) : (
    <View className="h-18 w-18 items-center justify-center rounded-control bg-surfaceRaised">
      <Icon icon={contentKinds[kind].icon} size="large" color="onSurfaceMuted" />
    </View>
  );
}

export function ContentRow({ kind, item, onPress, onMenuPress }: ContentRowProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { formatTimeAgo } = useFormat();
  const formatStartTime = useStartTimeFormat();
  const hasLargeText = useHasLargeText();
  const title = localize(item.title).text;
  const details = item.startsAt
    ? joinDetails(
        formatStartTime(item.startsAt),
        item.venueName && shortenLongName(localize(item.venueName).text),
      )
    : joinDetails(
        item.venueType && t(`venueTypes.${item.venueType}`),
        item.section && t(`articleSections.${item.section}`),
        kind === 'tours' && t('common.tour'),
        formatTimeAgo(item.updatedAt, new Date()),
      );

  return (
    <View className="flex-row items-center">
      <Touchable
        onPress={() => onPress(item)}
        className="flex-1 flex-row items-center gap-3.5 py-3"
      >
        {!hasLargeText && <Thumbnail kind={kind} item={item} />}
        <View className="flex-1 gap-0.5">
          <Text variant={getNameVariant(title)} numberOfLines={4}>
            {title}
          </Text>
          <Text variant="small" color="onSurfaceMuted" numberOfLines={2}>
            {details}
          </Text>
          <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <LanguageStatus missingLanguages={item.missingLanguages} />
            <StatusLabel status={item.status} />
          </View>
        </View>
      </Touchable>
      {onMenuPress && (
        <IconButton
          variant="plain"
          icon={EllipsisVertical}
          color="onSurfaceMuted"
          label={t('editor.actions.menu', { title })}
          onPress={() => onMenuPress(item)}
        />
      )}
    </View>
  );
}
