import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { STAR_VALUES } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ReviewValues } from '../draft/reviewValues';

interface RatingInputProps {
  control: Control<ReviewValues>;
  isDisabled: boolean;
}

export function RatingInput({ control, isDisabled }: RatingInputProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'rating' });
  const rating = STAR_VALUES.find(value => value === field.value);
  const emptyColor = fieldState.error ? 'danger' : 'onSurfaceMuted';

  return (
    <View className="items-center gap-0.5 px-4 pb-4 pt-3.5">
      <View role="radiogroup" aria-label={t('reviews.editor.rating')} className="flex-row">
        {STAR_VALUES.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('reviews.stars', { count: value })}
            aria-checked={value === rating}
            disabled={isDisabled}
            onPress={() => {
              playSelectionHaptic();
              field.onChange(value);
            }}
            className="h-12 w-12 items-center justify-center"
          >
            <Icon
              icon={Star}
              size="rating"
              color={value <= field.value ? 'accentLight' : emptyColor}
              isFilled={value <= field.value}
            />
          </Touchable>
        ))}
      </View>
      <Text
        role={fieldState.error ? 'alert' : undefined}
        aria-live="polite"
        variant="lead"
        color={rating ? 'accentLight' : emptyColor}
        className="text-center"
      >
        {rating
          ? t(`reviews.ratingWords.${rating}`)
          : (fieldState.error?.message ?? t('reviews.editor.ratingHint'))}
      </Text>
    </View>
  );
}
