const MAX_BYTECODE_BYTES = 7_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\/|^\/?src\/.*\.test\.tsx?$/;

export interface Bundle {
  byteCount: number;
  /** The source map's paths, which start at the repository root. */
  sources: string[];
}

export function findBundleProblems({ byteCount, sources }: Bundle): string[] {
  const problems = sources
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map(source => `contains the development file ${source}`);
  if (!sources.some(source => /^\/?src\/App\.tsx$/.test(source))) {
    problems.push('has a source map that does not name src/App.tsx');
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    problems.push(`has ${byteCount} bytes of bytecode; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
