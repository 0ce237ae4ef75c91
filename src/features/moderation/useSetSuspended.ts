import { useMutation, useQueryClient } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { suspendUser, unsuspendUser } from '@/api/generated/sdk.gen';
import { invalidateOperations } from '@/api/invalidation';
import { showErrorToast } from '@/components/errorMessages';
import { requestConfirmation } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';

type SuspensionChange = { id: string; name: string; isSuspended: boolean };

/** Returns a function that lifts an author's suspension, or imposes one after a confirmation. */
export function useSetSuspended(): (change: SuspensionChange) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const { mutate } = useMutation({
    mutationFn: ({ id, isSuspended }: SuspensionChange) =>
      (isSuspended ? suspendUser : unsuspendUser)({ path: { id }, throwOnError: true }),
    onSuccess: (_response, { name, isSuspended }) => {
      showToast(t(`moderation.suspension.${isSuspended ? 'done' : 'lifted'}`, { name }));
      return invalidateOperations(queryClient, ['listModerationReviews', 'listSuspendedUsers']);
    },
    onError: showErrorToast,
  });

  function confirmSuspension(name: string): Promise<boolean> {
    return requestConfirmation({
      icon: UserRoundX,
      title: t('moderation.suspension.title'),
      message: t('moderation.suspension.message', { name }),
      confirmLabel: t('moderation.suspension.confirm'),
      isDestructive: true,
    });
  }

  return requireConnection(async (change: SuspensionChange) => {
    if (!change.isSuspended || (await confirmSuspension(change.name))) mutate(change);
  });
}
