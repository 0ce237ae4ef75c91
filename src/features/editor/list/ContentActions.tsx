import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { contentKinds, type ContentKind } from '../records/contentKinds';

export function ContentActions({ kind }: { kind: ContentKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionBar>
      {(kind === 'venues' || kind === 'events') && (
        <Button
          variant="secondary"
          icon={FileSpreadsheet}
          label={t('editor.spreadsheets.entry')}
          onPress={() => navigation.navigate('Spreadsheets', { kind })}
        />
      )}
      <Button
        icon={Plus}
        label={t(`editor.kinds.${kind}.add`)}
        onPress={() => navigation.navigate(contentKinds[kind].formRoute, {})}
        className="shrink grow"
      />
    </ActionBar>
  );
}
