import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VenueType } from '@/api/generated/types.gen';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { BISHKEK, isNearKyrgyzstan } from '@/geo/kyrgyzstan';
import {
  convertToCoordinateText,
  parseCoordinates,
  splitCoordinatePair,
  type CoordinateText,
} from './coordinateText';
import { PinMap } from './PinMap';

interface PositionFieldProps {
  value: CoordinateText;
  onChange: (value: CoordinateText) => void;
  type: VenueType | null;
  error?: string;
}

export function PositionField({ value, onChange, type, error }: PositionFieldProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const coordinates = parseCoordinates(value);
  return (
    <Field label={t('editor.venue.position')} error={error}>
      <PinMap
        pin={isNearKyrgyzstan(coordinates) ? coordinates : null}
        type={type}
        onPinChange={pin => onChange(convertToCoordinateText(pin))}
      />
      <View className={clsx('mt-1.5 gap-2', !hasLargeText && 'flex-row')}>
        {(['lat', 'lon'] as const).map(axis => (
          <View key={axis} className={clsx(!hasLargeText && 'flex-1')}>
            <TextField
              label={t(`editor.venue.${axis}`)}
              placeholder={String(BISHKEK[axis])}
              inputMode="decimal"
              value={value[axis]}
              onChangeText={text =>
                onChange(splitCoordinatePair(text) ?? { ...value, [axis]: text })
              }
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
