import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { ContentActions } from '@/features/editor/list/ContentActions';
import { ContentList } from '@/features/editor/list/ContentList';
import { ModerationButton } from '@/features/editor/list/ModerationButton';
import { CONTENT_KINDS, type ContentKind } from '@/features/editor/records/contentKinds';

export function EditorScreen(): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<ContentKind>('venues');
  const tabs = CONTENT_KINDS.map(value => ({ value, label: t(`editor.kinds.${value}.tab`) }));
  return (
    <Screen>
      <NavigationBar title={t('editor.title')} trailing={<ModerationButton />} />
      <SectionTabs options={tabs} value={kind} onChange={setKind} />
      <ContentList key={kind} kind={kind} />
      <ContentActions kind={kind} />
    </Screen>
  );
}
