import { useTranslation } from 'react-i18next';
import { useLocalize } from '@/i18n/localize';
import type { Download } from '@/offline/downloads/plan';

/** Returns a function that names a download after its region or venue. */
export function useDownloadName(): (download: Download) => string {
  const { t } = useTranslation();
  const localize = useLocalize();
  return ({ target, venueName }) => {
    if ('region' in target) return t(`regions.${target.region}`);
    return venueName ? localize(venueName).text : '';
  };
}
