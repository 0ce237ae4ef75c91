import { useTranslation } from 'react-i18next';
import type { EventVenueSummary } from '@/api/generated/types.gen';
import { shortenLongName } from '@/components/longName';
import { useLocalize } from '@/i18n/localize';
import { joinDetails } from '@/i18n/useFormat';

/** Returns `Osh · Drama Theatre`. The list covers the whole country, so a name alone is ambiguous. */
export function useVenueLabel({ name, region }: EventVenueSummary): string {
  const { t } = useTranslation();
  return joinDetails(t(`shortRegions.${region}`), shortenLongName(useLocalize()(name).text));
}
