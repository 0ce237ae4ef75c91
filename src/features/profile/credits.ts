interface Credit {
  name: string;
  kind: 'coordinates' | 'map' | 'font' | 'icons';
  license?: string;
  url: string;
}

/** Names and licenses are quoted as their owners require, so they are not translated. */
export const CREDITS: Credit[] = [
  {
    name: '© OpenStreetMap contributors',
    kind: 'coordinates',
    license: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'GeoNames', kind: 'coordinates', license: 'CC BY 4.0', url: 'https://www.geonames.org/' },
  { name: 'Google Maps', kind: 'map', url: 'https://www.google.com/help/terms_maps/' },
  { name: 'Lora', kind: 'font', license: 'OFL 1.1', url: 'https://fonts.google.com/specimen/Lora' },
  {
    name: 'Onest',
    kind: 'font',
    license: 'OFL 1.1',
    url: 'https://fonts.google.com/specimen/Onest',
  },
  { name: 'Lucide', kind: 'icons', license: 'ISC', url: 'https://lucide.dev/license' },
];
