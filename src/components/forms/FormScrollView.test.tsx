import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { renderWithProviders } from '../../../test/render';
import { Text } from '../ui/Text';
import { FormScrollView } from './FormScrollView';

it('keeps the focused field clear of the footer above the keyboard', async () => {
  await renderWithProviders(<FormScrollView footer={<Text>Save</Text>}>{null}</FormScrollView>);

  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 77 } } });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(133);
});
