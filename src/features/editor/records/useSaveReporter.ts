import { useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { EventStatus } from '@/api/generated/types.gen';
import { invalidateEntityTypes } from '@/api/invalidation';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/toast';
import { contentKinds, type ContentKind } from './contentKinds';

/** Returns a function that confirms a save and refreshes the screens that show the record. */
export function useSaveReporter(
  kind: ContentKind,
): (status: EventStatus, previousStatus: EventStatus) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return (status, previousStatus) => {
    const message =
      status === previousStatus ? t('editor.form.saved') : t(`editor.statusChanges.${status}`);
    playSuccessHaptic();
    showToast(message, { icon: Check });
    void invalidateEntityTypes(queryClient, [contentKinds[kind].entityType]);
  };
}
