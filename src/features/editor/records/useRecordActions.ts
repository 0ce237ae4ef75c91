import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import type { EventStatus } from '@/api/generated/types.gen';
import { requestConfirmation, type MenuAction } from '@/components/ui/overlays';
import { useRequireConnection } from '@/components/useRequireConnection';
import { contentKinds, type ContentKind } from './contentKinds';
import type { EditorRecord } from './recordApi';
import { isPublicStatus } from './status';

/** Returns a function that lists the menu actions of a saved record, in a list or in its form. */
export function useRecordActions(
  kind: ContentKind,
): (
  record: Pick<EditorRecord, 'id' | 'status'>,
  changeStatus: (status: EventStatus) => void,
) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireConnection = useRequireConnection();

  return ({ id, status }, changeStatus) => {
    const isPublic = isPublicStatus(status);

    async function confirmCancellation(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        icon: CalendarX,
        title: t('editor.event.cancelTitle'),
        message: t('editor.event.cancelMessage'),
        confirmLabel: t('editor.actions.cancelEvent'),
        cancelLabel: t('editor.event.cancelDecline'),
        isDestructive: true,
      });
      if (isConfirmed) changeStatus('cancelled');
    }

    const actions: (MenuAction | false)[] = [
      isPublic && {
        label: t('editor.actions.view'),
        icon: Eye,
        onPress: () => navigation.dispatch(contentKinds[kind].createViewAction(id)),
      },
      kind === 'events' && {
        label: t('editor.actions.duplicate'),
        icon: Copy,
        onPress: () => navigation.dispatch(StackActions.push('EventForm', { duplicateOfId: id })),
      },
      status !== 'published' && {
        label: t(status === 'cancelled' ? 'editor.actions.restoreEvent' : 'editor.actions.publish'),
        icon: Send,
        onPress: requireConnection(() => changeStatus('published')),
      },
      kind === 'events' &&
        status === 'published' && {
          label: t('editor.actions.cancelEvent'),
          icon: CalendarX,
          isDestructive: true,
          onPress: requireConnection(confirmCancellation),
        },
      isPublic && {
        label: t('editor.actions.unpublish'),
        icon: EyeOff,
        isDestructive: true,
        onPress: requireConnection(() => changeStatus('unpublished')),
      },
    ];
    return actions.filter(action => action !== false);
  };
}
