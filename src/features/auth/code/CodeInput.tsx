import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { FOCUS_HALO } from '@/components/ui/TextField';
import { colors } from '@/theme/tokens';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  hasError: boolean;
}

/** Six cells under one transparent input, so that paste, autofill and screen readers work. */
export function CodeInput({ code, onChange, hasError }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function renderCell(index: number): ReactNode {
    const isActive = isFocused && index === code.length;
    const validBorderClass = isActive ? 'border-accent' : 'border-borderStrong';
    return (
      <View
        key={index}
        className={clsx(
          'min-h-15.5 flex-1 items-center justify-center rounded-control border bg-surface',
          hasError ? 'border-danger' : validBorderClass,
          index === CODE_LENGTH / 2 && 'ml-2',
        )}
        style={isActive && !hasError && FOCUS_HALO}
      >
        {isActive ? (
          <View className="h-6.5 w-0.5 rounded-full bg-accentLight" />
        ) : (
          <Text variant="heading1">{code[index]}</Text>
        )}
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => renderCell(index))}
      </View>
      <Input
        aria-label={t('auth.code.label')}
        value={code}
        // `maxLength` would cut a pasted "123 456" before its space is removed.
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

// iOS sends no touches to a view whose opacity is 0.01 or less.
const styles = StyleSheet.create({ input: { color: colors.transparent, opacity: 0.02 } });
