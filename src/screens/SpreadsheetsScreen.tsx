import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ImportActions } from '@/features/editor/spreadsheets/ImportActions';
import { ImportIntroduction } from '@/features/editor/spreadsheets/ImportIntroduction';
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
      <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-screenMargin pb-6 pt-2">
        {spreadsheetImport.request ? (
          <ImportResult spreadsheetImport={spreadsheetImport} />
        ) : (
          <ImportIntroduction kind={kind} />
        )}
      </ScrollView>
      <ImportActions spreadsheetImport={spreadsheetImport} />
    </Screen>
  );
}
