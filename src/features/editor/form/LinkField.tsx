import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/forms/FormTextField';

export function LinkField<Values extends FieldValues, Input>(
  props: FormTextFieldProps<Values, Input>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      note={t('editor.form.optional')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
      {...props}
    />
  );
}
