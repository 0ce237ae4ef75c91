import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { reportStorageFailure } from '@/offline/storage/failure';
import { getUserDataPrefix } from '@/offline/userData';
import { useIsInForeground } from '@/stores/foreground';
import { useSessionStore } from '@/stores/session';
import type { ContentKind } from '../records/contentKinds';
import type { EditorRecord } from '../records/recordApi';

/** `record` is the version that `values` are based on, so a stale save is still detected. */
export interface FormBackup<Saved, Values> {
  record: Saved | null;
  values: Values;
}

interface FormBackupOptions<Saved, Values extends FieldValues, Input> {
  kind: ContentKind;
  form: UseFormReturn<Values, unknown, Input>;
  record: Saved | null;
  /** Receives, once, the backup of a form that was open when the system ended the app. */
  onRestore?: (backup: FormBackup<Saved, Values>) => void;
}

/** Stores unsaved input for as long as the app is in the background, where the system may end it. */
export function useFormBackup<Saved extends EditorRecord, Values extends FieldValues, Input>({
  kind,
  form,
  record,
  onRestore,
}: FormBackupOptions<Saved, Values, Input>): void {
  const userId = useSessionStore(state => state.dataOwnerId);
  const isInForeground = useIsInForeground();
  const key = userId && `${getUserDataPrefix(userId)}formBackups/${kind}/${record?.id ?? 'new'}`;
  const { isDirty } = form.formState;

  const restoreBackup = useEffectEvent(async () => {
    if (!key || !onRestore) return;
    const json = await AsyncStorage.getItem(key);
    if (json === null) return;
    await AsyncStorage.removeItem(key);
    onRestore(JSON.parse(json));
  });

  useEffect(() => {
    restoreBackup().catch(reportStorageFailure);
  }, []);

  useEffect(() => {
    if (!key || isInForeground || !isDirty) return undefined;
    const writeBackup = (): void => {
      const backup: FormBackup<Saved, Values> = { record, values: form.getValues() };
      AsyncStorage.setItem(key, JSON.stringify(backup)).catch(reportStorageFailure);
    };
    writeBackup();
    // An upload may finish in the background and add its media key.
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: writeBackup });
    return () => {
      unsubscribe();
      AsyncStorage.removeItem(key).catch(reportStorageFailure);
    };
  }, [key, isInForeground, isDirty, form, record]);
}
