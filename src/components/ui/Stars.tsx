import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n/useFormat';
import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

/** Five small stars, filled up to the rounded `rating`. */
export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.outOfFive', { rating: formatNumber(rating) })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map(value => {
        const isFilled = value <= Math.round(rating);
        return (
          <Icon
            key={value}
            icon={Star}
            size="small"
            color={isFilled ? 'accentLight' : 'borderStrong'}
            isFilled={isFilled}
          />
        );
      })}
    </View>
  );
}
