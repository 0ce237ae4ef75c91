import type { EventStatus } from '@/api/generated/types.gen';
import type { ColorName } from '@/theme/tokens';

export const STATUS_COLORS: Record<EventStatus, ColorName> = {
  draft: 'warning',
  published: 'success',
  unpublished: 'onSurfaceMuted',
  cancelled: 'danger',
};

/** Visitors still see a cancelled event, with a label. */
export function isPublicStatus(status: EventStatus): boolean {
  return status === 'published' || status === 'cancelled';
}
