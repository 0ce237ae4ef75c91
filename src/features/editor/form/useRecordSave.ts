import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getApiError } from '@/api/errors';
import type { EventStatus } from '@/api/generated/types.gen';
import { showErrorToast } from '@/components/errorMessages';
import { showToast } from '@/components/ui/toast';
import { saveNewRecord, type EditorRecord } from '../records/recordApi';
import { useSaveReporter } from '../records/useSaveReporter';
import { confirmMerge } from './confirmMerge';
import type { FormDefinition, RecordValues } from './formDefinition';
import { mergeValues } from './mergeValues';

interface RecordSaveOptions<Saved, Values extends RecordValues, Input> {
  definition: FormDefinition<Saved, Values, Input>;
  form: UseFormReturn<Values, unknown, Input>;
  initialRecord: Saved | null;
  onError: (error: unknown) => void;
}

interface RecordSave<Saved, Values, Input> {
  /** The version that the form's values are based on. Null until a new record is saved. */
  record: Saved | null;
  /** Shows `values` as unsaved changes to `record`. */
  resetForm: (record: Saved | null, values: Values) => void;
  saveInput: (input: Input) => void;
  savingStatus: EventStatus | null;
}

export function useRecordSave<
  Saved extends EditorRecord,
  Values extends RecordValues,
  Input extends { status: EventStatus },
>({
  definition: { kind, api, createValues, normalizeValues = values => values },
  form,
  initialRecord,
  onError,
}: RecordSaveOptions<Saved, Values, Input>): RecordSave<Saved, Values, Input> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [newRecordId] = useState(() => randomUUID());
  const mutationKey = ['saveRecord', newRecordId];
  const [record, setRecord] = useState(initialRecord);
  const reportSave = useSaveReporter(kind);

  function resetForm(newRecord: Saved | null, values: Values): void {
    const savedValues = createValues(newRecord);
    setRecord(newRecord);
    form.reset(savedValues);
    form.reset({ ...values, status: savedValues.status }, { keepDefaultValues: true });
  }

  /** Bases the form on `newRecord` and keeps whatever was typed since `baseValues`. */
  function rebaseForm(newRecord: Saved, baseValues: Values): void {
    const mergedValues = mergeValues(baseValues, form.getValues(), createValues(newRecord));
    resetForm(newRecord, normalizeValues(mergedValues));
  }

  async function offerMerge(staleRecord: Saved): Promise<void> {
    const latestRecord = await api.fetchRecord(staleRecord.id);
    if (!(await confirmMerge(latestRecord))) return;
    rebaseForm(latestRecord, createValues(staleRecord));
    showToast(t('editor.conflict.merged'), { icon: GitMerge });
  }

  const { mutate, isPending, variables } = useMutation({
    mutationKey,
    mutationFn: async (input: Input) => {
      const submittedValues = structuredClone(form.getValues());
      const savedRecord = await (record
        ? api.updateRecord(record.id, { ...input, version: record.version })
        : saveNewRecord(api, newRecordId, input));
      if (!savedRecord) return;
      rebaseForm(savedRecord, submittedValues);
      reportSave(savedRecord.status, record?.status ?? 'draft');
    },
    onError: async error => {
      if (record && getApiError(error).code === 'stale_version')
        await offerMerge(record).catch(showErrorToast);
      else onError(error);
    },
  });

  function saveInput(input: Input): void {
    // `isPending` lags by a render, in which a second tap would send a second request.
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(input);
  }

  return { record, resetForm, saveInput, savingStatus: isPending ? variables.status : null };
}
