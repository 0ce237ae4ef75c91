import { findBundleProblems } from './bundleProblems';

it('accepts product code and libraries at the size limit', () => {
  const sources = ['/src/App.tsx', '/node_modules/library/dev/index.js'];

  expect(findBundleProblems({ byteCount: 7_500_000, sources })).toEqual([]);
});

it('reports bytecode past the size limit', () => {
  expect(findBundleProblems({ byteCount: 7_500_001, sources: ['/src/App.tsx'] })).toEqual([
    'has 7500001 bytes of bytecode; the limit is 7500000',
  ]);
});

it.each(['/dev/preview/index.tsx', '/test/api.ts', '/e2e/support/api.ts', '/src/App.test.tsx'])(
  'reports %s as a development file',
  source => {
    expect(findBundleProblems({ byteCount: 1, sources: ['/src/App.tsx', source] })).toEqual([
      `contains the development file ${source}`,
    ]);
  },
);

it('reports a source map whose paths do not start at the repository root', () => {
  expect(findBundleProblems({ byteCount: 1, sources: ['/home/muras/src/App.tsx'] })).toEqual([
    'has a source map that does not name src/App.tsx',
  ]);
});
