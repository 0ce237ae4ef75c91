import { useState, type ReactNode } from 'react';
import { useAdapters } from '@/adapters/context';
import { createDraftStorage } from '../draft/draftStorage';
import { EditorPlaceholder } from './EditorPlaceholder';
import { ReviewForm } from './ReviewForm';
import { useInitialState } from './useInitialState';
import type { EditorContext } from './useReviewPhotos';

/** Give it a `key` that changes with `userId` and `venueId`. */
export function ReviewEditor(props: Omit<EditorContext, 'storage'>): ReactNode {
  const { fileStore } = useAdapters();
  const [storage] = useState(() => createDraftStorage(fileStore, props.userId, props.venueId));
  const query = useInitialState(storage, props.venueId);

  if (!query.data) return <EditorPlaceholder query={query} />;
  return <ReviewForm initialState={query.data} context={{ ...props, storage }} />;
}
