import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface SelectFieldProps {
  label: string;
  /** The chosen option's name. */
  text: string | null;
  onPress: () => void;
  /** Makes the field optional. */
  onClear?: () => void;
  error?: string;
}

/** A field that looks like a text field and opens a list. */
export function SelectField({ label, text, onPress, onClear, error }: SelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const shownText = text ?? t('common.choose');
  const isClearable = onClear && text !== null;
  return (
    <Field label={label} note={onClear && t('editor.form.optional')} error={error}>
      <View
        className={clsx(
          'flex-row items-center rounded-control border bg-surface',
          error ? 'border-danger' : 'border-borderStrong',
        )}
      >
        <Touchable
          aria-label={`${label}: ${shownText}`}
          onPress={onPress}
          className="min-h-12.5 flex-1 flex-row items-center gap-2 px-4 py-2"
        >
          <Text variant="input" color={text ? 'onSurface' : 'onSurfaceMuted'} className="flex-1">
            {shownText}
          </Text>
          {!isClearable && <Icon icon={ChevronDown} color="onSurfaceMuted" />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon={X}
            color="onSurfaceMuted"
            label={`${t('common.clear')}: ${label}`}
            onPress={onClear}
            className="mr-1"
          />
        )}
      </View>
    </Field>
  );
}
