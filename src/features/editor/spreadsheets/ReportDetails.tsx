import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportReport } from '@/api/generated/types.gen';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/i18n/useFormat';
import { ReportSection } from './ReportSection';

export function ReportDetails({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ReportSection
        title={t('editor.spreadsheets.errors')}
        items={report.errors}
        totalCount={report.errorCount}
        renderItem={({ row, column, code, value }, index) => (
          <ListRow
            key={index}
            leading={<Icon icon={CircleAlert} color="danger" />}
            title={joinDetails(t('editor.spreadsheets.row', { row }), column)}
            subtitle={t([`editor.importErrors.${code}`, 'errors.invalid_input'])}
          >
            {value ? (
              <Text variant="small" color="danger" numberOfLines={2}>
                {value}
              </Text>
            ) : null}
          </ListRow>
        )}
      />
      {report.ignoredColumns.length > 0 && (
        <Group>
          <ListRow
            icon={Info}
            title={t('editor.spreadsheets.ignoredColumns')}
            subtitle={report.ignoredColumns.join(', ')}
          />
        </Group>
      )}
      <ReportSection
        title={t('editor.spreadsheets.changes')}
        items={report.changes}
        totalCount={report.createdCount + report.updatedCount}
        renderItem={({ row, action, title, columns }) => (
          <ListRow
            key={row}
            icon={action === 'create' ? Plus : Pencil}
            title={title}
            subtitle={joinDetails(
              t('editor.spreadsheets.row', { row }),
              action === 'create' ? t('editor.spreadsheets.newRecord') : columns.join(', '),
            )}
          />
        )}
      />
    </>
  );
}
