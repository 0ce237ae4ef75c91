import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { PhotoViewer } from './PhotoViewer';

it.each([
  ['Next photo', 'Photo 1 of 3'],
  ['Previous photo', 'Photo 2 of 3'],
])('moves from the last photo with %s to %s', async (buttonName, expectedPosition) => {
  await renderWithProviders(
    <PhotoViewer photoKeys={['a', 'b', 'c']} initialIndex={2} onClose={jest.fn()} />,
  );

  await pressButton(buttonName);

  expect(await screen.findByText(expectedPosition)).toBeOnTheScreen();
});
