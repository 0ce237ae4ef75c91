import { t } from 'i18next';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { requestConfirmation } from '@/components/ui/overlays';
import type { EditorRecord } from '../records/recordApi';

export function confirmMerge({ lastChange }: EditorRecord): Promise<boolean> {
  const name = lastChange?.editorName;
  return requestConfirmation({
    icon: GitMerge,
    title: name ? t('editor.conflict.title', { name }) : t('errors.stale_version'),
    message: t('editor.conflict.message'),
    confirmLabel: t('editor.conflict.merge'),
    cancelLabel: t('unsavedChanges.keepEditing'),
  });
}
