import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { renderWithProviders } from '../../../../test/render';
import { SaveBar } from './SaveBar';

it.each([
  [1, true, 2],
  [2, false, 2],
  [2, true, 0],
])(
  'at a font scale of %d with keyboard visibility %s shows %d buttons',
  async (fontScale, isVisible, expectedCount) => {
    Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
    jest.mocked(useKeyboardState).mockReturnValue(isVisible);

    await renderWithProviders(<SaveBar status="draft" savingStatus={null} onSave={jest.fn()} />);

    expect(screen.queryAllByRole('button')).toHaveLength(expectedCount);
  },
);
