import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getApiError } from '@/api/errors';
import { getErrorMessage } from '@/components/errorMessages';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { ColorName } from '@/theme/tokens';
import { getImportOutcome, type ImportOutcome } from './importOutcome';
import { ReportCounts } from './ReportCounts';
import { ReportDetails } from './ReportDetails';
import type { SpreadsheetImport } from './useSpreadsheetImport';

const OUTCOME_COLORS: Record<ImportOutcome, ColorName> = {
  applied: 'success',
  invalid: 'danger',
  unchanged: 'onSurfaceMuted',
  ready: 'accentLight',
};

/** The chosen file with its check in progress, its refusal or its report. */
export function ImportResult({
  spreadsheetImport,
}: {
  spreadsheetImport: SpreadsheetImport;
}): ReactNode {
  const { t } = useTranslation();
  const { request, report, error, isPending, resendFile } = spreadsheetImport;
  const outcome = report && getImportOutcome(report);

  function describeError(): string {
    const { code } = getApiError(error);
    if (code === 'invalid_spreadsheet' || code === 'unsupported_media_type')
      return t('editor.spreadsheets.unreadable');
    return code === 'payload_too_large' ? t('editor.spreadsheets.limits') : getErrorMessage(error);
  }

  return (
    <>
      <Group>
        <ListRow
          icon={FileSpreadsheet}
          title={request?.file.name ?? ''}
          subtitle={isPending && !report ? t('editor.spreadsheets.checking') : undefined}
        />
        {outcome && (
          <View role="status" aria-live="polite">
            <ListRow
              leading={
                <Icon
                  icon={outcome === 'invalid' ? CircleAlert : CircleCheck}
                  color={OUTCOME_COLORS[outcome]}
                />
              }
              title={t(`editor.spreadsheets.outcomes.${outcome}`)}
              subtitle={t(`editor.spreadsheets.outcomes.${outcome}Hint`)}
            />
          </View>
        )}
        {report && <ReportCounts report={report} />}
      </Group>
      {error ? <FieldError message={describeError()} /> : null}
      {report?.errors.some(({ code }) => code === 'venue_has_events') && (
        <Button
          variant="destructive"
          icon={EyeOff}
          label={t('editor.spreadsheets.allowUnpublish')}
          onPress={() => resendFile({ dryRun: true, confirmUnpublish: true })}
        />
      )}
      {report && <ReportDetails report={report} />}
      {isPending && !report && <ListSkeleton rowCount={3} />}
    </>
  );
}
