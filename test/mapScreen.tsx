import { screen, within } from '@testing-library/react-native';
import type { VenueSummary } from '@/api/generated/types.gen';
import { MapScreen } from '@/screens/MapScreen';
import { createPage, matchPath, mockApi } from './api';
import { createText, createVenueSummary } from './factories/venues';
import { renderWithProviders } from './render';

export const museum = createVenueSummary({ ratingAvg: 4.8, reviewCount: 214 });
export const opera = createVenueSummary({
  name: createText('Opera'),
  type: 'theater',
  lon: 74.6128,
});
export const tashRabat = createVenueSummary({
  name: { ru: 'Таш-Рабат', ky: 'Таш-Рабат', en: 'Tash Rabat' },
  type: 'monument',
  region: 'naryn',
  lat: 40.8231,
  lon: 75.2887,
});

export const getMap = () => screen.getByLabelText('Map of places');

export function getMarkerLabels(): string[] {
  return within(getMap())
    .queryAllByRole('button')
    .map(marker => marker.props.accessibilityLabel);
}

export function getRows() {
  return within(screen.getByLabelText('List of places')).queryAllByRole('button');
}

/** Renders the Map tab and waits for its catalog. */
export async function renderMapScreen(venues: VenueSummary[] = [museum, opera, tashRabat]) {
  mockApi.onGet(matchPath('/venues')).reply(200, createPage(venues));
  await renderWithProviders(<MapScreen />);
  await screen.findByRole('button', { name: /^(Places|Nearby): \d/ });
}
