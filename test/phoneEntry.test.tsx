import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('../global.css', () => ({}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));

it('starts the phone entry with its native adapters on the Map tab', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const Root = registerComponent.mock.lastCall[1]();

  render(<Root />);

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});
