import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '@/geo/coordinates';
import { isNearKyrgyzstan } from '@/geo/kyrgyzstan';
import { useCoordinates } from '@/stores/location';
import { showToast } from './ui/toast';
import { useRequestLocation } from './useRequestLocation';

/** A later fix would move the map while the user is already reading it. */
const STARTUP_FIX_TIMEOUT_MS = 5000;

interface Locate {
  /** Asks for access if needed, and reports the position now or with the next fix. */
  locate: () => Promise<void>;
  /** Stops waiting for a fix. */
  cancelLocate: () => void;
}

/** Calls `onLocated` with the user's position at startup and on request, if it is in the country. */
export function useLocate(
  onLocated: (coordinates: Coordinates) => void,
  isLocatingAtStartup = true,
): Locate {
  const { t } = useTranslation();
  const coordinates = useCoordinates();
  const requestLocation = useRequestLocation();
  const waitReasonRef = useRef<'startup' | 'request' | null>('startup');

  function reportFix(fix: Coordinates): void {
    const reason = waitReasonRef.current;
    waitReasonRef.current = null;
    const isExpected = reason === 'request' || (reason === 'startup' && isLocatingAtStartup);
    if (isExpected && isNearKyrgyzstan(fix)) onLocated(fix);
    else if (reason === 'request') showToast(t('map.location.abroad'), { icon: LocateFixed });
  }

  const handleFix = useEffectEvent(reportFix);
  useEffect(() => {
    if (coordinates) handleFix(coordinates);
  }, [coordinates]);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (waitReasonRef.current === 'startup') waitReasonRef.current = null;
    }, STARTUP_FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  async function locate(): Promise<void> {
    // The wait outlasts a visit to the system settings, where the user may grant access.
    waitReasonRef.current = 'request';
    if (coordinates) return reportFix(coordinates);
    if ((await requestLocation()) && waitReasonRef.current) {
      showToast(t('map.location.searching'), { icon: LocateFixed });
    }
  }

  function cancelLocate(): void {
    waitReasonRef.current = null;
  }

  return { locate, cancelLocate };
}
