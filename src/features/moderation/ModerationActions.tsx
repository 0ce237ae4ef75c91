import { useMutation, useQueryClient } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hideReview, restoreReview } from '@/api/generated/sdk.gen';
import type { Review } from '@/api/generated/types.gen';
import { invalidateChanges } from '@/api/invalidation';
import { showErrorToast } from '@/components/errorMessages';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useRequireConnection } from '@/components/useRequireConnection';

const DECISIONS = {
  hidden: { send: hideReview, icon: EyeOff },
  restored: { send: restoreReview, icon: RotateCcw },
};

type Decision = keyof typeof DECISIONS;

export function ModerationActions({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (decision: Decision) =>
      DECISIONS[decision].send({ path: { id: review.id }, throwOnError: true }),
    onSuccess: (_response, decision) =>
      showToast(t(`moderation.${decision}`), { icon: DECISIONS[decision].icon }),
    onError: showErrorToast,
    // After a failure too, because the author may have deleted the review.
    onSettled: () =>
      invalidateChanges(queryClient, [{ entityType: 'venue', entityId: review.venueId }]),
  });
  const sendDecision = requireConnection((decision: Decision) => {
    if (!isPending) mutate(decision);
  });
  const buttonClasses = useHasLargeText() ? 'w-full' : 'flex-1';
  const isHidden = review.status === 'hidden';

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        isCompact
        variant="secondary"
        icon={RotateCcw}
        label={isHidden ? t('moderation.restoreHidden') : t('moderation.restore')}
        isBusy={isPending && variables === 'restored'}
        onPress={() => sendDecision('restored')}
        className={buttonClasses}
      />
      {!isHidden && (
        <Button
          isCompact
          variant="destructive"
          icon={EyeOff}
          label={t('moderation.hide')}
          isBusy={isPending && variables === 'hidden'}
          onPress={() => sendDecision('hidden')}
          className={buttonClasses}
        />
      )}
    </View>
  );
}
