import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getApiError } from '@/api/errors';
import { verifyCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import type { CodeVerificationResult } from '@/api/generated/types.gen';
import { getErrorMessage } from '@/components/errorMessages';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useSentCodeStore } from './sentCode';

interface CodeFormProps {
  email: string;
  canUsePassword: boolean;
  onVerified: (result: CodeVerificationResult) => void;
}

function isWrongCode(error: unknown): boolean {
  return getApiError(error).code === 'invalid_code';
}

export function CodeForm({ email, canUsePassword, onVerified }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [code, setCode] = useState('');
  const { mutate, reset, error, isPending } = useMutation({
    ...verifyCodeMutation(),
    onSuccess: () => useSentCodeStore.setState({ sentCode: null }),
    // After any other failure the code may be right, so it stays for Retry.
    onError: failure => isWrongCode(failure) && setCode(''),
  });

  function verifyCode(enteredCode: string): void {
    mutate({ body: { email, code: enteredCode } }, { onSuccess: onVerified });
  }

  function changeCode(nextCode: string): void {
    if (isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    else reset();
  }

  return (
    <>
      <View className="mb-1">
        <Text color="onSurfaceVariant" className="text-center">
          {t('auth.code.sentTo')}
        </Text>
        <Text variant="label" className="text-center">
          {email}
        </Text>
      </View>
      <CodeInput code={code} onChange={changeCode} hasError={isWrongCode(error)} />
      {error ? (
        <FieldError message={getErrorMessage(error)} />
      ) : (
        <Text variant="small" color="onSurfaceMuted" aria-live="polite" className="text-center">
          {isPending ? t('auth.code.checking') : t('auth.code.lifetime')}
        </Text>
      )}
      {error && code.length === CODE_LENGTH && (
        <Button label={t('common.retry')} onPress={() => verifyCode(code)} />
      )}
      <View className="min-h-touchTarget flex-row flex-wrap items-center justify-between gap-x-3">
        <ResendButton email={email} />
        {canUsePassword && (
          <TextButton label={t('auth.code.usePassword')} onPress={() => navigation.goBack()} />
        )}
      </View>
    </>
  );
}
