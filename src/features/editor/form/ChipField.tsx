import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import type { CategoryStyle } from '@/theme/categories';

interface ChipFieldProps<Value> {
  label: string;
  options: { value: Value; label: string; style?: CategoryStyle }[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

/** The chips wrap, so that the chosen one is always in view. */
export function ChipField<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: ChipFieldProps<Value>): ReactNode {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-2">
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.style?.icon}
            iconColor={option.style?.color}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
