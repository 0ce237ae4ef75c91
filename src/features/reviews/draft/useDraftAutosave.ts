import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Review } from '@/api/generated/types.gen';
import type { DraftStorage } from './draftStorage';
import type { ReviewValues } from './reviewValues';
import { hasChanges } from './reviewValues';

export type DraftStatus = 'none' | 'stored' | 'failed';

/** Stores the form's values after each change, for as long as they differ from `review`. */
export function useDraftAutosave(
  form: UseFormReturn<ReviewValues>,
  storage: DraftStorage,
  review: Review | null,
): DraftStatus {
  const [status, setStatus] = useState<DraftStatus>('none');

  useEffect(() => {
    function saveDraft(): void {
      const values = form.getValues();
      const isChanged = hasChanges(values, review);
      const saving = isChanged
        ? storage.write({ reviewId: review?.id ?? null, values })
        : storage.remove();
      saving.then(
        () => setStatus(isChanged ? 'stored' : 'none'),
        () => setStatus(isChanged ? 'failed' : 'none'),
      );
    }

    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [form, storage, review]);

  return status;
}
