import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { contentKinds, type ContentKind } from '../records/contentKinds';

export function ContentActions({ kind }: { kind: ContentKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();

  function renderSpreadsheetButton(): ReactNode {
    if (kind !== 'venues' && kind !== 'events') return null;
    const props = {
      icon: FileSpreadsheet,
      label: t('editor.spreadsheets.entry'),
      onPress: () => navigation.navigate('Spreadsheets', { kind }),
    };
    // A second row of buttons would leave the list less than one row of height.
    if (hasLargeText) return <IconButton {...props} className="self-center" />;
    return <Button {...props} variant="secondary" />;
  }

  return (
    <ActionBar>
      {renderSpreadsheetButton()}
      <Button
        icon={Plus}
        label={t(hasLargeText ? 'editor.actions.add' : `editor.kinds.${kind}.add`)}
        onPress={() => navigation.navigate(contentKinds[kind].formRoute, {})}
        className="flex-1"
      />
    </ActionBar>
  );
}
