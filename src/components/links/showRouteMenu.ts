import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import { Platform } from 'react-native';
import { formatCoordinates, type Coordinates } from '@/geo/coordinates';
import { showMenu } from '../ui/overlays';
import { showToast } from '../ui/toast';
import { buildRouteLinks, filterInstalledLinks } from './mapApps';
import { openLink } from './openLink';

export async function copyCoordinates(destination: Coordinates): Promise<void> {
  await setStringAsync(formatCoordinates(destination));
  showToast(t('route.copied'), { icon: Copy });
}

/** Offers the installed map apps and Copy coordinates. */
export async function showRouteMenu(destination: Coordinates): Promise<void> {
  const links = await filterInstalledLinks(buildRouteLinks(destination, Platform.OS));
  showMenu({
    title: t('route.title'),
    actions: [
      ...links.map(({ app, url }) => ({
        label: t(`route.apps.${app}`),
        icon: Navigation,
        onPress: () => openLink(url),
      })),
      {
        label: t('route.copy'),
        subtitle: formatCoordinates(destination),
        icon: Copy,
        onPress: () => copyCoordinates(destination),
      },
    ],
  });
}
