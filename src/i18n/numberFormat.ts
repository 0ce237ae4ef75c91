/** Separators come from the locale files, because not every phone has Kyrgyz number data. */
import type { TFunction } from 'i18next';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export interface NumberFormat {
  /** At most one decimal: `4,5`, `1 200`. */
  formatNumber: (value: number) => string;
  /** Always one decimal: `4,0`. */
  formatRating: (rating: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatPrice: (priceKgs: number) => string;
  /** The number of `formatBytes`, without its unit. */
  formatMegabyteCount: (byteCount: number) => string;
  formatBytes: (byteCount: number) => string;
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Rounds to one decimal below 10 and to a whole number from there. */
function roundForDisplay(value: number): number {
  return roundToStep(value, value < 10 ? 0.1 : 1);
}

export function createNumberFormat(t: TFunction): NumberFormat {
  const decimalSeparator = t('format.decimalSeparator');
  const groupSeparator = t('format.groupSeparator');

  function formatNumber(value: number): string {
    const [integerPart = '', decimalPart] = value.toFixed(1).split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    return decimalPart === '0' ? groupedPart : `${groupedPart}${decimalSeparator}${decimalPart}`;
  }

  function formatDistance(distanceKm: number): string {
    const meters = roundToStep(distanceKm * 1000, 10);
    return meters < 1000
      ? t('format.meters', { value: meters })
      : t('format.kilometers', { value: formatNumber(roundForDisplay(distanceKm)) });
  }

  function formatMegabyteCount(byteCount: number): string {
    // Anything stored shows as at least 0.1 MB, so that only an empty store reads as 0.
    const megabytes = byteCount === 0 ? 0 : Math.max(byteCount / BYTES_PER_MEGABYTE, 0.1);
    return formatNumber(roundForDisplay(megabytes));
  }

  return {
    formatNumber,
    formatDistance,
    formatMegabyteCount,
    formatBytes: byteCount => t('format.megabytes', { value: formatMegabyteCount(byteCount) }),
    formatRating: rating => rating.toFixed(1).replace('.', decimalSeparator),
    formatPrice: priceKgs => t('format.price', { value: formatNumber(priceKgs) }),
  };
}
