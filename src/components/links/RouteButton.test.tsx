import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { renderWithProviders } from '../../../test/render';
import { RouteButton } from './RouteButton';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openRouteMenu(installedScheme: string) {
  jest
    .spyOn(Linking, 'canOpenURL')
    .mockImplementation(async url => url.startsWith(installedScheme));
  await renderWithProviders(<RouteButton destination={{ lat: 42.8777, lon: 74.6038 }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Route' }));
  await screen.findByText('Get directions');
}

it('hands 2GIS the longitude first', async () => {
  await openRouteMenu('dgis:');

  fireEvent.press(screen.getByRole('button', { name: '2GIS' }));

  expect(Linking.openURL).toHaveBeenCalledWith(
    'dgis://2gis.ru/routeSearch/rsType/car/to/74.6038,42.8777',
  );
});

it('leaves out a map app that is not installed', async () => {
  await openRouteMenu('geo:');

  expect(screen.queryByRole('button', { name: '2GIS' })).toBeNull();
});

it('copies the coordinates', async () => {
  await openRouteMenu('geo:');

  fireEvent.press(screen.getByRole('button', { name: /Copy coordinates/ }));

  await screen.findByText('Coordinates copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('42.87770, 74.60380');
});
