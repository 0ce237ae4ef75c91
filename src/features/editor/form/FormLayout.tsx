import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { showMenu } from '@/components/ui/overlays';
import { Screen } from '@/components/ui/Screen';
import type { EditorRecord } from '../records/recordApi';
import { useRecordActions } from '../records/useRecordActions';
import { FormBody } from './FormBody';
import type { RecordValues } from './formDefinition';
import { LanguageTabs } from './LanguageTabs';
import { RecordSummary } from './RecordSummary';
import { SaveBar } from './SaveBar';
import type { RecordForm } from './useRecordForm';

interface FormLayoutProps<Saved, Values extends RecordValues, Input> {
  recordForm: RecordForm<Saved, Values, Input>;
  /** False for a form that places `LanguageTabs` among its fields. */
  hasPinnedTabs?: boolean;
  children: ReactNode;
}

export function FormLayout<Saved extends EditorRecord, Values extends RecordValues, Input>({
  recordForm,
  hasPinnedTabs = true,
  children,
}: FormLayoutProps<Saved, Values, Input>): ReactNode {
  const { t } = useTranslation();
  const { kind, record, saveWithStatus, savingStatus } = recordForm;
  const listActions = useRecordActions(kind);
  const title = t(`editor.kinds.${kind}.${record ? 'edit' : 'new'}`);
  return (
    <Screen>
      <NavigationBar
        title={title}
        trailing={
          record && (
            <IconButton
              icon={Ellipsis}
              label={t('common.moreActions')}
              onPress={() => showMenu({ title, actions: listActions(record, saveWithStatus) })}
            />
          )
        }
      />
      {hasPinnedTabs && (
        <View className="px-screenMargin py-1">
          <LanguageTabs recordForm={recordForm} />
        </View>
      )}
      <FormBody
        footer={
          <SaveBar
            status={record?.status ?? 'draft'}
            savingStatus={savingStatus}
            onSave={saveWithStatus}
          />
        }
      >
        {record && <RecordSummary record={record} />}
        {children}
      </FormBody>
    </Screen>
  );
}
