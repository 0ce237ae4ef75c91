import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, type RefObject } from 'react';

/** The index that the sheet has before it opens, and reports for a position between its stops. */
const CLOSED_INDEX = -1;

interface SheetIndexProps {
  ref: RefObject<BottomSheet | null>;
  index: number;
  onChange: (index: number) => void;
}

/**
 * Returns the props that keep a sheet at `index` until the user drags it. The library ignores
 * a new `index` during its opening animation, and can miss a stop while its container resizes.
 */
export function useSheetIndex(index: number, onDrag: (index: number) => void): SheetIndexProps {
  const ref = useRef<BottomSheet>(null);
  // Refs, because the sheet calls the `onChange` that it had when its animation began.
  const requestedIndexRef = useRef(index);
  const currentIndexRef = useRef(CLOSED_INDEX);

  useEffect(() => {
    requestedIndexRef.current = index;
  }, [index]);

  function onChange(reachedIndex: number): void {
    const requestedIndex = requestedIndexRef.current;
    const wasSettled = currentIndexRef.current === requestedIndex;
    currentIndexRef.current = reachedIndex;
    if (reachedIndex === requestedIndex) return;
    if (wasSettled && reachedIndex !== CLOSED_INDEX) onDrag(reachedIndex);
    else ref.current?.snapToIndex(requestedIndex);
  }

  return { ref, index, onChange };
}
