import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/errorMessages';
import { Button } from '@/components/ui/Button';

/** Loads the next page of a list that is a section of a scrolling screen. */
export function ShowMoreButton({
  query,
}: {
  query: UseInfiniteQueryResult<unknown, unknown>;
}): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      label={t('common.showMore')}
      isBusy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showErrorToast)}
    />
  );
}
