import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ModerationReview } from '@/api/generated/types.gen';
import { ReportReason } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import { joinDetails } from '@/i18n/useFormat';
import type { ColorName } from '@/theme/tokens';

const REASON_COLORS: Record<ReportReason, ColorName> = {
  spam: 'warning',
  offensive: 'danger',
  other: 'onSurfaceVariant',
};

/** The open reports by reason, most frequent first, and the author's suspension. */
export function ReportBadges({ review }: { review: ModerationReview }): ReactNode {
  const { t } = useTranslation();
  const { reasonCounts, isAuthorSuspended } = review;
  const reasons = Object.values(ReportReason)
    .filter(reason => reasonCounts[reason] > 0)
    .sort((first, second) => reasonCounts[second] - reasonCounts[first]);
  // Only a review that replaces a deleted hidden one enters the queue without a report.
  const isRewritten = review.status === 'reported' && reasons.length === 0;

  if (reasons.length === 0 && !isRewritten && !isAuthorSuspended) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {reasons.map((reason, index) => (
        <Badge
          key={reason}
          icon={index === 0 ? Flag : undefined}
          color={REASON_COLORS[reason]}
          label={joinDetails(t(`reviews.reasons.${reason}`), String(reasonCounts[reason]))}
        />
      ))}
      {isRewritten && <Badge icon={Flag} color="warning" label={t('moderation.rewritten')} />}
      {isAuthorSuspended && (
        <Badge icon={UserRoundX} color="violet" label={t('moderation.suspension.badge')} />
      )}
    </View>
  );
}
