import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/components/errorMessages';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';

interface LoadErrorRowProps {
  query: { error: unknown; refetch: () => unknown };
}

/** A row for a `Group` whose list failed to load. */
export function LoadErrorRow({ query }: LoadErrorRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow icon={CloudAlert} title={t('loadError.title')} subtitle={getErrorMessage(query.error)}>
      <TextButton label={t('common.retry')} onPress={query.refetch} className="-mb-2 self-start" />
    </ListRow>
  );
}
