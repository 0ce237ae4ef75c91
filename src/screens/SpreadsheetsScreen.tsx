import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { DownloadRow } from '@/features/editor/spreadsheets/DownloadRow';
import { ImportActions } from '@/features/editor/spreadsheets/ImportActions';
import { ImportResult } from '@/features/editor/spreadsheets/ImportResult';
import { useSpreadsheetImport } from '@/features/editor/spreadsheets/useSpreadsheetImport';
import type { ScreenProps } from '@/navigation/types';

export function SpreadsheetsScreen({ route }: ScreenProps<'Spreadsheets'>): ReactNode {
  const { t } = useTranslation();
  // A deep link can hold any text here.
  const kind = route.params.kind === 'events' ? 'events' : 'venues';
  const spreadsheetImport = useSpreadsheetImport(kind);
  return (
    <Screen>
      <NavigationBar title={t(`editor.spreadsheets.titles.${kind}`)} />
      <ScrollView contentContainerClassName="gap-4 px-screenMargin pb-6 pt-2">
        {spreadsheetImport.request ? (
          <ImportResult spreadsheetImport={spreadsheetImport} />
        ) : (
          <EmptyState
            isCompact
            icon={FileSpreadsheet}
            title={t('editor.spreadsheets.introTitle')}
            message={t('editor.spreadsheets.intro')}
          />
        )}
        <Group>
          <DownloadRow kind={kind} content="template" />
          <DownloadRow kind={kind} content="export" />
        </Group>
        <Text variant="small" color="onSurfaceMuted" className="text-center">
          {t('editor.spreadsheets.limits')}
        </Text>
      </ScrollView>
      <ImportActions spreadsheetImport={spreadsheetImport} />
    </Screen>
  );
}
