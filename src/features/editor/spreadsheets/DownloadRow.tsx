import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/adapters/context';
import type { SpreadsheetFormat, SpreadsheetKind } from '@/api/generated/types.gen';
import { shareRemoteFile } from '@/api/transfers';
import { showErrorToast } from '@/components/errorMessages';
import { ListRow } from '@/components/ui/ListRow';
import { showMenu } from '@/components/ui/overlays';
import { useRequireConnection } from '@/components/useRequireConnection';
import { getBishkekDay } from '@/i18n/bishkekTime';
import { MIME_TYPES } from './spreadsheetFiles';

interface DownloadRowProps {
  kind: SpreadsheetKind;
  content: 'template' | 'export';
}

export function DownloadRow({ kind, content }: DownloadRowProps): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const requireConnection = useRequireConnection();
  const title = t(`editor.spreadsheets.${content}`);
  const { mutate, isPending } = useMutation({
    mutationFn: (format: SpreadsheetFormat) =>
      shareRemoteFile(fileStore, {
        path: `/editor/spreadsheets/${kind}/${content}`,
        query: { format },
        name: `muras-${kind}-${content === 'export' ? getBishkekDay(new Date()) : content}.${format}`,
        mimeType: MIME_TYPES[format],
      }),
    onError: showErrorToast,
  });

  function showFormatMenu(): void {
    showMenu({
      title,
      actions: [
        {
          label: 'Excel (XLSX)',
          subtitle: t('editor.spreadsheets.xlsxHint'),
          icon: FileSpreadsheet,
          onPress: () => mutate('xlsx'),
        },
        {
          label: 'CSV',
          subtitle: t('editor.spreadsheets.csvHint'),
          icon: FileText,
          onPress: () => mutate('csv'),
        },
      ],
    });
  }

  return (
    <ListRow
      icon={content === 'export' ? Download : FileSpreadsheet}
      title={title}
      subtitle={t(
        isPending ? 'editor.spreadsheets.preparing' : `editor.spreadsheets.${content}Hint`,
      )}
      hasChevron
      onPress={isPending ? undefined : requireConnection(showFormatMenu)}
    />
  );
}
