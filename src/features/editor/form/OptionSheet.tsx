import type { ReactNode } from 'react';
import { Group } from '@/components/ui/Group';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A sheet of radio rows that closes on a choice. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Group>
        {options.map(option => (
          <RadioRow
            key={option.value}
            title={option.label}
            isSelected={option.value === value}
            onSelect={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}
