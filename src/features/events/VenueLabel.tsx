import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventVenueSummary } from '@/api/generated/types.gen';
import { ContentText } from '@/components/ContentText';
import { shortenLongName } from '@/components/longName';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { joinDetails } from '@/i18n/useFormat';

interface VenueLabelProps {
  venue: EventVenueSummary;
  /** Brighter, and with room for a third line. */
  isFeatured?: boolean;
}

/** `Osh · Drama Theatre`. The list covers the whole country, so a name alone is ambiguous. */
export function VenueLabel({ venue, isFeatured }: VenueLabelProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <ContentText
      value={venue.name}
      formatText={name => joinDetails(t(`shortRegions.${venue.region}`), shortenLongName(name))}
      variant="small"
      color={isFeatured ? 'onSurfaceVariant' : 'onSurfaceMuted'}
      numberOfLines={isFeatured || hasLargeText ? 3 : 2}
    />
  );
}
