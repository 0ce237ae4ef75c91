import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EventCategory, VenueType } from '@/api/generated/types.gen';
import { joinDetails } from '@/i18n/useFormat';
import { eventCategoryStyles, venueTypeStyles, type CategoryStyle } from '@/theme/categories';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

function TypeLabel({ icon, color, label }: CategoryStyle & { label: string }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon icon={icon} size="small" color={color} />
      <Text variant="overline" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export const VenueTypeLabel = memo(function VenueTypeLabel({
  type,
  detail,
}: {
  type: VenueType;
  detail?: string;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <TypeLabel {...venueTypeStyles[type]} label={joinDetails(t(`venueTypes.${type}`), detail)} />
  );
});

export function EventCategoryLabel({ category }: { category: EventCategory }): ReactNode {
  const { t } = useTranslation();
  return <TypeLabel {...eventCategoryStyles[category]} label={t(`eventCategories.${category}`)} />;
}
