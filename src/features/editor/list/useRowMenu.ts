import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { getApiError } from '@/api/errors';
import type { EditorListItem, EventStatus } from '@/api/generated/types.gen';
import { showErrorToast } from '@/components/errorMessages';
import { showMenu } from '@/components/ui/overlays';
import { showToast } from '@/components/ui/toast';
import { useLocalize } from '@/i18n/localize';
import { contentKinds, type ContentKind } from '../records/contentKinds';
import { eventApi, updateRecordStatus } from '../records/recordApi';
import { useRecordActions } from '../records/useRecordActions';
import { useSaveReporter } from '../records/useSaveReporter';

interface StatusChange {
  item: EditorListItem;
  status: EventStatus;
}

/** Returns a function that opens the menu of a list row. */
export function useRowMenu(
  kind: ContentKind,
  openForm: (item: EditorListItem) => void,
): (item: EditorListItem) => void {
  const { t } = useTranslation();
  const localize = useLocalize();
  const listActions = useRecordActions(kind);
  const reportSave = useSaveReporter(kind);
  const { mutate } = useMutation({
    mutationFn: ({ item, status }: StatusChange) =>
      status === 'cancelled'
        ? updateRecordStatus(eventApi, item.id, status)
        : contentKinds[kind].updateStatus(item.id, status),
    onSuccess: (record, { item }) => {
      if (record) reportSave(record.status, item.status);
    },
    onError: (error, { item }) => {
      if (getApiError(error).code !== 'invalid_input') return showErrorToast(error);
      showToast(
        t(kind === 'tours' ? 'editor.list.tourIncomplete' : 'editor.form.russianRequired'),
        {
          icon: CircleAlert,
          action: { label: t('common.edit'), onPress: () => openForm(item) },
        },
      );
    },
  });

  return item =>
    showMenu({
      title: localize(item.title).text,
      actions: [
        { label: t('common.edit'), icon: Pencil, onPress: () => openForm(item) },
        ...listActions(item, status => mutate({ item, status })),
      ],
    });
}
