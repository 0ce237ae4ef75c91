import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpreadsheetKind } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { Text } from '@/components/ui/Text';
import { DownloadRow } from './DownloadRow';

export function ImportIntroduction({ kind }: { kind: SpreadsheetKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        isCompact
        icon={FileSpreadsheet}
        title={t('editor.spreadsheets.introTitle')}
        message={t('editor.spreadsheets.intro')}
      />
      <Group>
        <DownloadRow kind={kind} content="template" />
        <DownloadRow kind={kind} content="export" />
      </Group>
      <Text variant="small" color="onSurfaceMuted" className="text-center">
        {t('editor.spreadsheets.limits')}
      </Text>
    </>
  );
}
