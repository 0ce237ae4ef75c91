import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { EditorPlaceholder } from '@/features/reviews/editor/EditorPlaceholder';
import { ReviewEditor } from '@/features/reviews/editor/ReviewEditor';
import type { ScreenProps } from '@/navigation/types';
import { useSessionStore } from '@/stores/session';

export function ReviewEditorScreen({ route }: ScreenProps<'ReviewEditor'>): ReactNode {
  const { venueId, hasPendingPicker = false } = route.params;
  // This id outlives an expired session, so the form stays mounted during the new sign-in.
  const userId = useSessionStore(state => state.dataOwnerId);
  return (
    <Screen>
      {userId ? (
        <ReviewEditor
          key={`${userId}/${venueId}`}
          userId={userId}
          venueId={venueId}
          hasPendingPicker={hasPendingPicker}
        />
      ) : (
        <EditorPlaceholder />
      )}
    </Screen>
  );
}
