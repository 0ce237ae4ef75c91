import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { playSelectionHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SectionTabs<Value extends string>({
  options,
  value,
  onChange,
}: SectionTabsProps<Value>): ReactNode {
  return (
    <View role="tablist" className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-between gap-3 px-screenMargin"
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(option.value);
              }}
              className={clsx(
                'min-h-touchTarget min-w-touchTarget items-center justify-center border-b-2',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <Text variant="label" color={isSelected ? 'accentLight' : 'onSurfaceMuted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
