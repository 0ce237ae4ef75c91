import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './ui/Text';

it('mounts a crashed tree again on Retry', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Content</Text>;
  }
  render(<Content />, { wrapper: ErrorBoundary });
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
