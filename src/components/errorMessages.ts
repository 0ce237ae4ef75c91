import { t } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { getApiError } from '@/api/errors';
import { showToast } from './ui/toast';

/** Translates anything that a request can throw. */
export function getErrorMessage(error: unknown): string {
  const { code } = getApiError(error);
  if (code === 'unreachable' || code === 'timeout') return t('errors.network');
  if (code === 'unknown') return t('errors.internal_error');
  // A newer server may send a code that this version has no text for.
  return t([`errors.${code}`, 'errors.internal_error']);
}

/** Reports a failed action. It fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { icon: CircleAlert });
}
