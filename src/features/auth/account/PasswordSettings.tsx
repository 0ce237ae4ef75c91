import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@/api/generated/types.gen';
import { showErrorToast } from '@/components/errorMessages';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRequireConnection } from '@/components/useRequireConnection';
import { useOpenCodeScreen } from '../code/useOpenCodeScreen';
import { PasswordForm } from '../PasswordForm';

/** A new password needs the current one, or a code when that is forgotten or was never set. */
export function PasswordSettings({ user: { email, hasPassword } }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireConnection = useRequireConnection();
  const { openCodeScreen, isSending } = useOpenCodeScreen(showErrorToast);
  return (
    <>
      <Text color="onSurfaceVariant">
        {hasPassword ? t('auth.password.changeMessage') : t('auth.password.setMessage', { email })}
      </Text>
      {hasPassword && (
        <PasswordForm isCurrentPasswordRequired onSaved={() => navigation.goBack()} />
      )}
      <Button
        variant={hasPassword ? 'secondary' : 'primary'}
        icon={Mail}
        label={hasPassword ? t('auth.password.forgot') : t('auth.code.request')}
        isBusy={isSending}
        onPress={requireConnection(() => openCodeScreen({ email, isPasswordReset: true }))}
      />
    </>
  );
}
