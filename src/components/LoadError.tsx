import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { getApiError } from '@/api/errors';
import { useIsOffline } from '@/offline/connectivity';
import { getErrorMessage } from './errorMessages';
import { Button } from './ui/Button';
import { EmptyState, type EmptyStateProps } from './ui/EmptyState';
import { NavigationBar } from './ui/NavigationBar';
import { Screen } from './ui/Screen';

interface LoadErrorProps extends Pick<EmptyStateProps, 'isCompact' | 'className'> {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** The state of a query that failed with nothing stored: withdrawn, offline, or worth a retry. */
export function LoadError({ query, ...layoutProps }: LoadErrorProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { code } = getApiError(query.error);

  // A link with a malformed id is refused as invalid input.
  if (code === 'not_found' || code === 'invalid_input') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('loadError.notFoundTitle')}
        message={t('loadError.notFoundMessage')}
        {...layoutProps}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('loadError.offlineTitle')}
        message={t('loadError.offlineMessage')}
        {...layoutProps}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('loadError.title')}
      message={getErrorMessage(query.error)}
      {...layoutProps}
    >
      <Button
        label={t('common.retry')}
        icon={RotateCcw}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}

/** `LoadError` as a whole screen with a back button. */
export function LoadErrorScreen({ query }: Pick<LoadErrorProps, 'query'>): ReactNode {
  return (
    <Screen>
      <NavigationBar />
      <ScrollView contentContainerClassName="grow justify-center pb-navigationBar">
        <LoadError query={query} />
      </ScrollView>
    </Screen>
  );
}
