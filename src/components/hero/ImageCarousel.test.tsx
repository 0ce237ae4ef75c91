import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderWithProviders } from '../../../test/render';
import { ImageCarousel } from './ImageCarousel';

const carousel = <ImageCarousel imageKeys={['a', 'b', 'c', 'd']} />;

function expectLoadedFiles(fileNames: string[]) {
  return waitFor(() => {
    const images = screen.getAllByTestId('media-image', { includeHiddenElements: true });
    expect(images.map(image => image.props.source[0].uri.split('/').at(-1))).toEqual(fileNames);
  });
}

it('loads only the first image and the next one', async () => {
  await renderWithProviders(carousel);

  await expectLoadedFiles(['a-preview.jpg', 'b-preview.jpg']);
});

it('loads the neighbors of the image that is scrolled to', async () => {
  await renderWithProviders(carousel);
  const contentOffset = { x: 2 * Dimensions.get('window').width };

  fireEvent.scroll(screen.getAllByRole('button')[0]!, { nativeEvent: { contentOffset } });

  await expectLoadedFiles(['b-preview.jpg', 'c-preview.jpg', 'd-preview.jpg']);
});
