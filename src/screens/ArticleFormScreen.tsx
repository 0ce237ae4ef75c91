import type { ReactNode } from 'react';
import { ArticleForm } from '@/features/editor/article/ArticleForm';
import { RecordLoader } from '@/features/editor/form/RecordLoader';
import { articleApi } from '@/features/editor/records/recordApi';
import type { ScreenProps } from '@/navigation/types';

export function ArticleFormScreen({ route }: ScreenProps<'ArticleForm'>): ReactNode {
  return (
    <RecordLoader id={route.params?.id} fetchRecord={articleApi.fetchRecord}>
      {article => <ArticleForm article={article} />}
    </RecordLoader>
  );
}
