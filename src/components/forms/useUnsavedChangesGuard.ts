import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../ui/overlays';

/** While `hasUnsavedChanges`, leaving the screen by any means asks first. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      icon: PencilOff,
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
