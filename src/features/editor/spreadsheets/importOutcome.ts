import type { ImportReport } from '@/api/generated/types.gen';

export type ImportOutcome = 'applied' | 'invalid' | 'unchanged' | 'ready';

export function getImportOutcome(report: ImportReport): ImportOutcome {
  if (report.isApplied) return 'applied';
  if (report.errorCount > 0) return 'invalid';
  return report.createdCount + report.updatedCount === 0 ? 'unchanged' : 'ready';
}
