import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { showToast } from '@/components/ui/toast';
import type { DraftStatus } from '../draft/useDraftAutosave';

/**
 * Leaving with a stored draft says so, and leaving with one that could not be stored asks first.
 * Returns a function that closes the editor without either, for after a save or a deletion.
 */
export function useCloseEditor(draftStatus: DraftStatus): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);
  useUnsavedChangesGuard(draftStatus === 'failed' && !isFinished);

  useEffect(() => {
    if (isFinished || draftStatus !== 'stored') return;
    return navigation.addListener('beforeRemove', () =>
      showToast(t('reviews.editor.draftSaved'), { icon: FilePen }),
    );
  }, [navigation, isFinished, draftStatus, t]);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [navigation, isFinished]);

  return () => setIsFinished(true);
}
