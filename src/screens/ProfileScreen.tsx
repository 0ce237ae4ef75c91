import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTabListPadding } from '@/components/ui/insets';
import { useIsScreenShort } from '@/components/ui/useIsScreenShort';
import { SignInPanel } from '@/features/auth/SignInPanel';
import { PublisherFooter } from '@/features/profile/PublisherFooter';
import { SettingsButton } from '@/features/profile/SettingsButton';
import { UserProfile } from '@/features/profile/UserProfile';
import { OwnReviews } from '@/features/reviews/OwnReviews';
import { useSessionStore } from '@/stores/session';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useSessionStore(state => state.session?.user);
  const bottomPadding = useTabListPadding();
  // A short screen needs the tagline's height for the form, so the footer shows it there.
  const isScreenShort = useIsScreenShort();
  if (!user) {
    return (
      <SignInPanel
        lead={isScreenShort ? null : t('app.tagline')}
        barButton={<SettingsButton />}
        footer={<PublisherFooter isTaglineHidden={!isScreenShort} />}
        bottomPadding={bottomPadding}
      />
    );
  }
  return (
    <UserProfile key={user.id} user={user}>
      <OwnReviews />
    </UserProfile>
  );
}
