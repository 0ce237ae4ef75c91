import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '@/api/errors';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { getImportOutcome } from './importOutcome';
import type { SpreadsheetImport } from './useSpreadsheetImport';

export function ImportActions({
  spreadsheetImport,
}: {
  spreadsheetImport: SpreadsheetImport;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { report, error, isPending, chooseFile, resendFile } = spreadsheetImport;

  function getMainAction(): ButtonProps | null {
    const outcome = report && getImportOutcome(report);
    if (outcome === 'ready')
      return {
        label: t('editor.spreadsheets.apply'),
        onPress: () => resendFile({ dryRun: false }),
      };
    if (outcome === 'applied')
      return { label: t('editor.spreadsheets.done'), onPress: navigation.goBack };
    return isConnectionError(error)
      ? { label: t('common.retry'), onPress: () => resendFile({}) }
      : null;
  }

  const mainAction = getMainAction();
  return (
    <ActionBar>
      <Button
        variant={mainAction ? 'secondary' : 'primary'}
        icon={mainAction ? undefined : Upload}
        label={t(mainAction ? 'editor.spreadsheets.chooseAnother' : 'editor.spreadsheets.choose')}
        isBusy={isPending && !mainAction}
        isDisabled={isPending && mainAction !== null}
        onPress={chooseFile}
        className="shrink grow"
      />
      {mainAction && <Button {...mainAction} isBusy={isPending} className="shrink grow" />}
    </ActionBar>
  );
}
