import type { UseQueryResult } from '@tanstack/react-query';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LoadError } from '@/components/LoadError';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';
import { useSessionStore } from '@/stores/session';
import { requestSignIn } from '@/stores/signInRequest';

/** The editor before its form can open: signed out, failed or loading. */
export function EditorPlaceholder({ query }: { query?: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore(state => state.session !== null);

  function renderContent(): ReactNode {
    if (!isSignedIn) {
      return (
        <EmptyState icon={SquarePen} title={t('reviews.editor.signInTitle')} className="grow">
          <Button label={t('auth.signIn')} onPress={() => requestSignIn('review')} />
        </EmptyState>
      );
    }
    if (query?.isError) return <LoadError query={query} className="grow" />;
    return (
      <LoadingPlaceholder className="gap-10 px-screenMargin pt-2">
        <Skeleton className="h-56 rounded-card" />
        <Skeleton className="h-32 rounded-control" />
        <Skeleton className="h-26 rounded-control" />
      </LoadingPlaceholder>
    );
  }

  return (
    <>
      <NavigationBar isClose title={t('reviews.editor.title')} />
      <ScrollView contentContainerClassName="grow pb-navigationBar">{renderContent()}</ScrollView>
    </>
  );
}
