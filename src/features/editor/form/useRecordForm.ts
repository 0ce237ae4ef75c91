import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useMemo, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { EventStatus, Language, LocalizedText } from '@/api/generated/types.gen';
import { showServerErrors } from '@/components/forms/showServerErrors';
import { useUnsavedChangesGuard } from '@/components/forms/useUnsavedChangesGuard';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import type { ContentKind } from '../records/contentKinds';
import type { EditorRecord } from '../records/recordApi';
import type { FormDefinition, RecordValues } from './formDefinition';
import { listErrorPaths } from './listErrorPaths';
import { getPathLanguage } from './translations';
import { useFormBackup, type FormBackup } from './useFormBackup';
import { useFormImages, type FormImages } from './useFormImages';
import { useRecordSave } from './useRecordSave';

export interface RecordForm<Saved, Values extends RecordValues, Input> {
  kind: ContentKind;
  form: UseFormReturn<Values, unknown, Input>;
  listTexts: (values: Values) => LocalizedText[];
  record: Saved | null;
  language: Language;
  setLanguage: (language: Language) => void;
  images: FormImages;
  hasUnsavedChanges: boolean;
  saveWithStatus: (status: EventStatus) => void;
  savingStatus: EventStatus | null;
}

interface RecordFormOptions<Values> {
  /** Starts a new record with these values, in place of a blank form or a backup. */
  initialValues?: Values;
  /** Receives the paths of the invalid fields, to bring a hidden one into view. */
  onFieldErrors?: (paths: string[]) => void;
}

export function useRecordForm<
  Saved extends EditorRecord,
  Values extends RecordValues,
  Input extends { status: EventStatus },
>(
  definition: FormDefinition<Saved, Values, Input>,
  initialRecord: Saved | null,
  { initialValues, onFieldErrors }: RecordFormOptions<Values> = {},
): RecordForm<Saved, Values, Input> {
  const { t } = useTranslation();
  const requireConnection = useRequireConnection();
  const [language, setLanguage] = useState<Language>('ru');
  const images = useFormImages(definition.kind === 'tours' ? 'panorama' : 'photo');
  const schema = useMemo(() => definition.createSchema(t), [definition, t]);
  const form = useForm<Values, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: (initialValues ??
      definition.createValues(initialRecord)) as DefaultValues<Values>,
  });
  const { record, resetForm, saveInput, savingStatus } = useRecordSave({
    definition,
    form,
    initialRecord,
    onError: showSaveError,
  });
  const { isDirty, isSubmitted } = form.formState;
  const hasUnsavedChanges = isDirty || images.pendingCount > 0;
  useUnsavedChangesGuard(hasUnsavedChanges);
  useFormBackup({
    kind: definition.kind,
    form,
    record,
    onRestore: initialValues ? undefined : restoreBackup,
  });

  // Some rules span two fields, so after a failed save each edit validates the whole form.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        if (name && name !== 'status') void form.trigger();
      },
    });
  }, [form, isSubmitted]);

  function restoreBackup(backup: FormBackup<Saved, Values>): void {
    resetForm(backup.record, backup.values);
    showToast(t('editor.form.restored'), { icon: RotateCcw });
  }

  function showInvalidFields(paths: string[]): void {
    setLanguage(paths.map(getPathLanguage).find(Boolean) ?? language);
    onFieldErrors?.(paths);
    showToast(t('editor.form.invalid'), { icon: CircleAlert });
  }

  function showSaveError(error: unknown): void {
    const paths = showServerErrors(form, error);
    const fieldName = paths[0]?.split('.')[0];
    if (!fieldName) return;
    showInvalidFields(paths);
    form.setFocus(fieldName as FieldPath<Values>);
  }

  function saveWithStatus(status: EventStatus): void {
    if (savingStatus) return;
    if (images.pendingCount > 0) return showToast(t('editor.uploads.unfinished'), { icon: Upload });
    Keyboard.dismiss();
    form.setValue(
      'status' as FieldPath<Values>,
      status as FieldPathValue<Values, FieldPath<Values>>,
    );
    void form.handleSubmit(
      input => saveInput(input),
      errors => showInvalidFields(listErrorPaths(errors)),
    )();
  }

  return {
    kind: definition.kind,
    listTexts: definition.listTexts,
    form,
    record,
    language,
    setLanguage,
    images,
    hasUnsavedChanges,
    saveWithStatus: requireConnection(saveWithStatus),
    savingStatus,
  };
}
