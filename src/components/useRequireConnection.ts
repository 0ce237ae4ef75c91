import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/offline/connectivity';
import { showToast } from './ui/toast';

type RequireConnection = <Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
) => (...args: Arguments) => void;

/** Returns a wrapper for an action that, while offline, shows "Needs connection" instead. */
export function useRequireConnection(): RequireConnection {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return action =>
    (...args) => {
      if (isOffline) showToast(t('connection.required'), { icon: WifiOff });
      else action(...args);
    };
}
