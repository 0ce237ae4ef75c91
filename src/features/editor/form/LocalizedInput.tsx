import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Language, LocalizedText } from '@/api/generated/types.gen';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/theme/tokens';

export interface LocalizedInputProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'error'> {
  language: Language;
  value: LocalizedText;
  onChange: (value: LocalizedText) => void;
  error?: string;
}

/** The longest Russian text that fits beside the label. */
const MAX_INLINE_HINT_LENGTH = 28;

/** Replaces the minimum height of a multiline field. */
export const ONE_LINE_STYLE = { minHeight: sizes.touchTarget };

/** Edits one language of a text, and shows the Russian original while another is selected. */
export function LocalizedInput({
  language,
  value,
  onChange,
  note,
  multiline,
  ...fieldProps
}: LocalizedInputProps): ReactNode {
  const [isHintExpanded, setIsHintExpanded] = useState(false);
  const original = language === 'ru' ? '' : value.ru.trim();
  const hint = original && `RU: ${original}`;
  const isHintInline = original.length <= MAX_INLINE_HINT_LENGTH;

  function changeText(text: string): void {
    onChange({ ...value, [language]: multiline ? text : text.replace(/\r?\n/g, ' ') });
  }

  // A text without line breaks wraps too, because official names are longer than the field.
  return (
    <View>
      <TextField
        multiline
        submitBehavior={multiline ? 'newline' : 'blurAndSubmit'}
        style={!multiline && ONE_LINE_STYLE}
        value={value[language]}
        onChangeText={changeText}
        note={(isHintInline && hint) || note}
        {...fieldProps}
      />
      {!isHintInline && (
        <Touchable
          aria-expanded={isHintExpanded}
          onPress={() => setIsHintExpanded(!isHintExpanded)}
          className="min-h-touchTarget justify-center px-1 pt-1.5"
        >
          <Text
            variant="small"
            color="onSurfaceMuted"
            numberOfLines={isHintExpanded ? undefined : 2}
          >
            {hint}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
