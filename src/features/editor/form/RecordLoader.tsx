import { skipToken, useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { LoadErrorScreen } from '@/components/LoadError';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { LoadingPlaceholder, Skeleton } from '@/components/ui/Skeleton';

interface RecordLoaderProps<Saved> {
  /** Without an id, `children` gets null at once. */
  id: string | undefined;
  fetchRecord: (id: string) => Promise<Saved>;
  children: (record: Saved | null) => ReactNode;
}

/** Loads a record once for a form. No refetch or cache reset can replace it under the editor. */
export function RecordLoader<Saved>({
  id,
  fetchRecord,
  children,
}: RecordLoaderProps<Saved>): ReactNode {
  const [record, setRecord] = useState<Saved | null>(null);
  // A key of this form's own keeps an older version, loaded by another form, out of it.
  const formId = useId();
  const query = useQuery({
    queryKey: ['editorRecord', id, formId],
    queryFn: id && !record ? () => fetchRecord(id) : skipToken,
    gcTime: 0,
  });
  if (query.data && !record) setRecord(query.data);

  if (record || !id) return children(record);
  if (query.isError) return <LoadErrorScreen query={query} />;
  return (
    <Screen>
      <NavigationBar />
      <LoadingPlaceholder className="gap-6 px-screenMargin pt-1">
        <Skeleton className="h-11.5 rounded-control" />
        <Skeleton className="h-control rounded-control" />
        <Skeleton className="h-32 rounded-control" />
        <Skeleton className="h-9 w-2/3 rounded-full" />
        <Skeleton className="h-44 rounded-group" />
      </LoadingPlaceholder>
    </Screen>
  );
}
