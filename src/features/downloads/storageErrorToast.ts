import { t } from 'i18next';
import { showToast } from '@/components/ui/toast';
import { reportStorageFailure } from '@/offline/storage/failure';

export function showStorageErrorToast(error: unknown): void {
  reportStorageFailure(error);
  showToast(t('offline.storageFailed'));
}
