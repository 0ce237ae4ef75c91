import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  isLocationServiceEnabled,
  refreshLocationPermission,
  requestLocationPermission,
} from '@/stores/location';
import { requestConfirmation } from './ui/overlays';
import { showToast } from './ui/toast';

/**
 * Returns a function that gets access to the location, explaining it before the system asks.
 * It resolves to whether a fix can be expected; the fix arrives through `useCoordinates`.
 */
export function useRequestLocation(): () => Promise<boolean> {
  const { t } = useTranslation();

  async function explainAndRequest(): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      icon: LocateFixed,
      title: t('map.location.explanationTitle'),
      message: t('map.location.explanation'),
      confirmLabel: t('map.location.continue'),
      cancelLabel: t('map.location.notNow'),
    });
    if (!isConfirmed) return false;
    const isGranted = (await requestLocationPermission()) === 'granted';
    if (!isGranted) showToast(t('map.location.denied'), { icon: LocateOff });
    return isGranted;
  }

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: LocateOff,
      title: t('map.location.denied'),
      message: t('map.location.settingsExplanation'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('map.location.notNow'),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  return async () => {
    const permission = await refreshLocationPermission();
    if (permission === 'blocked') {
      await offerSettings();
      return false;
    }
    if (permission === 'requestable' && !(await explainAndRequest())) return false;

    const isEnabled = await isLocationServiceEnabled();
    if (!isEnabled) showToast(t('map.location.serviceOff'), { icon: LocateOff });
    return isEnabled;
  };
}
