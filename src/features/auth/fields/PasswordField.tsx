import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_PASSWORD_LENGTH } from '../schemas';

type PasswordFieldName = 'password' | 'currentPassword' | 'newPassword';

interface PasswordFieldProps extends TextInputProps {
  name: PasswordFieldName;
  label: string;
  /** Shows the minimum length, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...fieldProps }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Record<PasswordFieldName, string>>();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      control={control}
      note={isNew ? t('validation.minLength', { count: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          color="onSurfaceMuted"
          label={isVisible ? t('auth.password.hide') : t('auth.password.show')}
          onPress={() => setIsVisible(!isVisible)}
          className="mr-1"
        />
      }
      {...fieldProps}
    />
  );
}
