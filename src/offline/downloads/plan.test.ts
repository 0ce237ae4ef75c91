import { createPlan } from '../../../test/factories/downloads';
import { estimateDownload } from './plan';

// Each photo has 1000 bytes, and the venue's text is left out to keep the sums round.
const plan = createPlan(['a', 'b']);
const photosPlan = {
  ...plan,
  items: [],
  download: { ...plan.download, files: plan.download.files.slice(0, 2) },
};
const createDownload = (name: string) => ({ ...plan.download, files: [{ name, byteCount: 1000 }] });

it.each([
  ['an empty device', [], [], [2000, 5000, 2000]],
  ['a photo that is cached', [], ['a-preview.jpg'], [2000, 5000, 1000]],
  ['an unrelated download', ['c-preview.jpg'], ['c-preview.jpg'], [2000, 4000, 2000]],
  ['a download that shares a photo', ['a-preview.jpg'], ['a-preview.jpg'], [1000, 4000, 1000]],
])('estimates a download with %s', (_description, downloadedNames, storedNames, expected) => {
  const [requiredByteCount, availableByteCount, transferByteCount] = expected;

  const estimate = estimateDownload(
    photosPlan,
    downloadedNames.map(createDownload),
    new Set(storedNames),
    5000,
  );

  expect(estimate).toEqual({ requiredByteCount, availableByteCount, transferByteCount });
});
