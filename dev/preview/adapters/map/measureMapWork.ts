export const MAP_WORK_MEASURE = 'preview-map';

/** Records the duration of `work`, so that the benchmark can leave the stand-in's share out. */
export function measureMapWork<Result>(work: () => Result): Result {
  const start = performance.now();
  const result = work();
  performance.measure(MAP_WORK_MEASURE, { start });
  return result;
}
