import { useMutation, useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/context';
import type { LocalFile } from '@/adapters/fileStore';
import type { ImportReport, SpreadsheetKind } from '@/api/generated/types.gen';
import { invalidateEntityTypes } from '@/api/invalidation';
import { uploadFile } from '@/api/transfers';
import { showErrorToast } from '@/components/errorMessages';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/toast';
import { useRequireConnection } from '@/components/useRequireConnection';
import { BYTES_PER_MEGABYTE } from '@/i18n/numberFormat';
import { contentKinds } from '../records/contentKinds';
import { pickSpreadsheet } from './spreadsheetFiles';

/** The server sends nothing while it works through as many as 20,000 rows. */
const IMPORT_STALL_TIMEOUT_MS = 120_000;

/** The server's limit. A larger file is refused before it is sent. */
const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

interface ImportRequest {
  file: LocalFile;
  dryRun: boolean;
  confirmUnpublish: boolean;
}

export interface SpreadsheetImport {
  request: ImportRequest | undefined;
  /** The latest report on the chosen file. It stays while that file is being applied. */
  report: ImportReport | null;
  error: unknown;
  isPending: boolean;
  chooseFile: () => void;
  /** Sends the chosen file again, with `changes` to the last request. */
  resendFile: (changes: Partial<ImportRequest>) => void;
}

export function useSpreadsheetImport(kind: SpreadsheetKind): SpreadsheetImport {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const queryClient = useQueryClient();
  const requireConnection = useRequireConnection();
  const [report, setReport] = useState<ImportReport | null>(null);
  const {
    mutate,
    variables: request,
    error,
    isPending,
  } = useMutation({
    mutationFn: ({ file, ...query }: ImportRequest) =>
      uploadFile<ImportReport>(fileStore, {
        path: `/editor/spreadsheets/${kind}/import`,
        file,
        query,
        stallTimeoutMs: IMPORT_STALL_TIMEOUT_MS,
      }),
    onMutate: ({ dryRun }) => {
      if (dryRun) setReport(null);
    },
    onSuccess: newReport => {
      setReport(newReport);
      if (!newReport.isApplied) return;
      playSuccessHaptic();
      void invalidateEntityTypes(queryClient, [contentKinds[kind].entityType]);
    },
  });

  async function chooseFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (!file) return;
    if (file.byteCount > MAX_FILE_BYTES)
      showToast(t('errors.payload_too_large'), { icon: CircleAlert });
    else mutate({ file, dryRun: true, confirmUnpublish: false });
  }

  return {
    request,
    report,
    error,
    isPending,
    chooseFile: requireConnection(() => chooseFile().catch(showErrorToast)),
    resendFile: requireConnection(changes => request && mutate({ ...request, ...changes })),
  };
}
