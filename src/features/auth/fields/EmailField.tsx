import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/FormTextField';

export function EmailField({ onSubmitEditing }: { onSubmitEditing: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control, clearErrors, formState } = useFormContext<{ email: string }>();
  const { isSubmitted } = formState;
  return (
    <FormTextField
      control={control}
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmitEditing}
      // A code request validates this field alone, and only a submitted form validates on change.
      onChange={isSubmitted ? undefined : () => clearErrors('email')}
    />
  );
}
