import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import type { SignInMode } from '@/navigation/types';
import { useSignInRequestStore } from '@/stores/signInRequest';
import towerImage from '../../../assets/images/burana-tower.jpg';
import { AuthLayout, type AuthLayoutProps } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';

const FORM_HEIGHTS: Record<SignInMode, number> = { signIn: 490, signUp: 644 };

interface SignInPanelProps extends Pick<AuthLayoutProps, 'barButton' | 'bottomPadding'> {
  /** Replaces the reason for signing in. */
  lead?: string;
  initialMode?: SignInMode;
  footer?: ReactNode;
}

export function SignInPanel({
  lead,
  initialMode = 'signIn',
  footer,
  ...layoutProps
}: SignInPanelProps): ReactNode {
  const { t } = useTranslation();
  const [request] = useState(() => useSignInRequestStore.getState().request);
  const [mode, setMode] = useState(initialMode);
  return (
    <AuthLayout
      illustration={towerImage}
      title={t('app.name')}
      reservedHeight={FORM_HEIGHTS[mode]}
      {...layoutProps}
    >
      <Text variant="lead" color="onSurfaceVariant">
        {lead ??
          t(`auth.reasons.${request?.reason ?? 'default'}`, { venueName: request?.venueName })}
      </Text>
      <CredentialsForm mode={mode} onModeChange={setMode} />
      {footer}
    </AuthLayout>
  );
}
