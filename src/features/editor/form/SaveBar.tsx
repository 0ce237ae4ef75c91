import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { EventStatus } from '@/api/generated/types.gen';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { useIsOffline } from '@/offline/connectivity';
import { isPublicStatus } from '../records/status';

interface SaveBarProps {
  status: EventStatus;
  savingStatus: EventStatus | null;
  onSave: (status: EventStatus) => void;
}

export function SaveBar({ status, savingStatus, onSave }: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const isPublic = isPublicStatus(status);

  function renderButton(label: string, newStatus: EventStatus, isPrimary: boolean): ReactNode {
    // Offline, `onSave` explains why the button is disabled.
    const save = (): void => onSave(newStatus);
    return (
      <Button
        label={label}
        variant={isPrimary ? 'primary' : 'secondary'}
        isBusy={savingStatus === newStatus}
        isDisabled={isOffline}
        onPress={save}
        onDisabledPress={save}
        className={hasLargeText ? 'shrink grow' : 'flex-1'}
      />
    );
  }

  // Stacked buttons above the keyboard would leave no height for the focused field.
  if (hasLargeText && isKeyboardVisible) return null;
  return (
    <ActionBar>
      {renderButton(t('common.save'), status, isPublic)}
      {!isPublic && renderButton(t('editor.actions.publish'), 'published', true)}
    </ActionBar>
  );
}
