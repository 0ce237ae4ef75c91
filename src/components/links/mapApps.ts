import { Linking, type PlatformOSType } from 'react-native';
import type { Coordinates } from '@/geo/coordinates';

export interface RouteLink {
  app: 'twoGis' | 'yandex' | 'google' | 'apple' | 'system';
  url: string;
}

/** Each custom scheme here is also declared in `app.config.ts`, or the system hides its app. */
export function buildRouteLinks({ lat, lon }: Coordinates, platform: PlatformOSType): RouteLink[] {
  return [
    // 2GIS takes the longitude first.
    { app: 'twoGis', url: `dgis://2gis.ru/routeSearch/rsType/car/to/${lon},${lat}` },
    { app: 'yandex', url: `yandexmaps://maps.yandex.ru/?rtext=~${lat},${lon}` },
    { app: 'google', url: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}` },
    platform === 'ios'
      ? { app: 'apple', url: `https://maps.apple.com/?daddr=${lat},${lon}` }
      : { app: 'system', url: `geo:${lat},${lon}?q=${lat},${lon}` },
  ];
}

export async function filterInstalledLinks(links: RouteLink[]): Promise<RouteLink[]> {
  const availability = await Promise.all(
    links.map(({ url }) => Linking.canOpenURL(url).catch(() => false)),
  );
  return links.filter((_, index) => availability[index]);
}
