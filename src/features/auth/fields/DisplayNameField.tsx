import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';

export function DisplayNameField(inputProps: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ displayName: string }>();
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('auth.displayName')}
      note={t('auth.displayNameNote')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
