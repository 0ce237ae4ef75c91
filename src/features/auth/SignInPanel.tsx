import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useIsScreenShort } from '@/components/ui/useIsScreenShort';
import type { SignInMode } from '@/navigation/types';
import { useSignInRequestStore } from '@/stores/signInRequest';
import towerImage from '../../../assets/images/burana-tower.jpg';
import { AuthLayout, type AuthLayoutProps } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';

const FORM_HEIGHTS: Record<SignInMode, number> = { signIn: 490, signUp: 636 };

interface SignInPanelProps extends Pick<AuthLayoutProps, 'barButton' | 'bottomPadding'> {
  /** Replaces the reason for signing in. Null shows neither. */
  lead?: string | null;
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
  const reason = t(`auth.reasons.${request?.reason ?? 'default'}`, {
    venueName: request?.venueName,
  });
  // On a short screen, the lead would push the sign-up button below the fold.
  const hasRoomForLead = !useIsScreenShort() || mode === 'signIn';
  return (
    <AuthLayout
      illustration={towerImage}
      title={t('app.name')}
      reservedHeight={FORM_HEIGHTS[mode]}
      {...layoutProps}
    >
      {lead !== null && hasRoomForLead && (
        <Text variant="lead" color="onSurfaceVariant">
          {lead ?? reason}
        </Text>
      )}
      <CredentialsForm mode={mode} onModeChange={setMode} />
      {footer}
    </AuthLayout>
  );
}
