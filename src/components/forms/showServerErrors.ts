import { t } from 'i18next';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { getApiError } from '@/api/errors';
import { showErrorToast } from '../errorMessages';

/**
 * Shows a refused submission beside the fields that it names, or as a toast when the form has
 * none of them. Returns the names of the fields that got an error.
 */
export function showServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): string[] {
  const fieldErrors = (getApiError(error).details?.fields ?? []).filter(
    ({ field }) => get(form.getValues(), field) !== undefined,
  );
  for (const { field, code } of fieldErrors) {
    form.setError(field as FieldPath<Values>, { message: t(`fieldErrors.${code}`) });
  }
  if (fieldErrors.length === 0) showErrorToast(error);
  return fieldErrors.map(({ field }) => field);
}
