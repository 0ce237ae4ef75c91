import type { MapStyleElement } from 'react-native-maps';

export const mapColors = {
  land: '#16151B',
  building: '#201E27',
  park: '#182A23',
  water: '#12404F',
  localRoad: '#2C2935',
  arterial: '#403B49',
  highway: '#5A4B31',
  label: '#B3A78F',
} as const;

function createFillRule(featureType: string, color: string): MapStyleElement {
  return { featureType, elementType: 'geometry', stylers: [{ color }] };
}

const hidden = [{ visibility: 'off' }];

/** Google Maps styling. The provider's own places are hidden, so every icon is a venue. */
export const mapStyle: MapStyleElement[] = [
  createFillRule('all', mapColors.land),
  createFillRule('landscape.man_made', mapColors.building),
  createFillRule('poi.park', mapColors.park),
  createFillRule('water', mapColors.water),
  createFillRule('road', mapColors.localRoad),
  createFillRule('road.arterial', mapColors.arterial),
  createFillRule('road.highway', mapColors.highway),
  createFillRule('administrative.country', mapColors.highway),
  createFillRule('administrative.province', mapColors.arterial),
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: hidden },
  { featureType: 'poi', elementType: 'labels', stylers: hidden },
  { featureType: 'poi.park', elementType: 'labels.text', stylers: [{ visibility: 'on' }] },
  { featureType: 'transit', stylers: hidden },
];
