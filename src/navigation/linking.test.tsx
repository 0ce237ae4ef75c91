import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '@/App';
import { createMemoryAdapters } from '../../test/adapters/memoryAdapters';

afterEach(() => jest.useRealTimers());

it('opens a launch link that the system reports a second late', async () => {
  jest.useFakeTimers();
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, 1000, 'muras://about')));

  render(<App adapters={createMemoryAdapters()} />);

  expect(await screen.findByRole('link', { name: /GeoNames/ })).toBeOnTheScreen();
});
