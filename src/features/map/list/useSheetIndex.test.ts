import { renderHook } from '@testing-library/react-native';
import { useSheetIndex } from './useSheetIndex';

function renderSheetIndex() {
  const onDrag = jest.fn();
  const snapToIndex = jest.fn();
  const { result, rerender } = renderHook((index: number) => useSheetIndex(index, onDrag), {
    initialProps: 0,
  });
  Object.assign(result.current.ref, { current: { snapToIndex } });
  return { onDrag, snapToIndex, requestIndex: rerender, reachIndex: result.current.onChange };
}

it('moves on to an index that was requested during the opening animation', () => {
  const { onDrag, snapToIndex, requestIndex, reachIndex } = renderSheetIndex();

  requestIndex(1);
  reachIndex(0);

  expect(snapToIndex.mock.calls).toEqual([[1]]);
  expect(onDrag).not.toHaveBeenCalled();
});

it('reports a move away from the requested index as a drag', () => {
  const { onDrag, snapToIndex, reachIndex } = renderSheetIndex();
  reachIndex(0);

  reachIndex(1);

  expect(onDrag.mock.calls).toEqual([[1]]);
  expect(snapToIndex).not.toHaveBeenCalled();
});

it('returns to the requested index from a position between the stops', () => {
  const { onDrag, snapToIndex, reachIndex } = renderSheetIndex();
  reachIndex(0);

  reachIndex(-1);

  expect(snapToIndex.mock.calls).toEqual([[0]]);
  expect(onDrag).not.toHaveBeenCalled();
});
