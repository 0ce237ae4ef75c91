import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setLanguage } from '@/stores/settings';
import { renderWithProviders } from '../../test/render';
import { AboutScreen } from './AboutScreen';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.4.0' } }));

it('shows the version of the build', async () => {
  await renderWithProviders(<AboutScreen />);

  expect(screen.getByText('Version 1.4.0')).toBeOnTheScreen();
});

it('credits the sources of the coordinates', async () => {
  await renderWithProviders(<AboutScreen />);

  expect(screen.getByRole('link', { name: /OpenStreetMap/ })).toHaveTextContent(/ODbL/);
  expect(screen.getByRole('link', { name: /GeoNames/ })).toHaveTextContent(/CC BY 4\.0/);
});

it('opens a legal page in the selected language', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  setLanguage('ky');
  await renderWithProviders(<AboutScreen />);

  await userEvent.press(screen.getByRole('link', { name: 'Купуялык саясаты' }));

  expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/\/privacy\?language=ky$/));
});
