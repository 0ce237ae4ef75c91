import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DatePickerDialogProps } from '../../datePicker';
import { IosDialog } from './IosDialog';
import { nativeDatePicker } from './nativeDatePicker';

function createProps(overrides: Partial<DatePickerDialogProps> = {}): DatePickerDialogProps {
  return {
    mode: 'date',
    title: 'From',
    initialValue: '2027-01-11',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const { DatePickerDialog } = nativeDatePicker;
  const openDialog = DateTimePickerAndroid.open as jest.Mock;

  function renderDialog(overrides?: Partial<DatePickerDialogProps>) {
    const props = createProps(overrides);
    render(<DatePickerDialog {...props} />);
    return { props, options: openDialog.mock.lastCall[0] };
  }

  it("opens on the day, with bounds that include both days in the device's zone", () => {
    const { options } = renderDialog({ minimumDay: '2027-01-11', maximumDay: '2027-01-20' });

    expect(options).toMatchObject({
      mode: 'date',
      value: new Date(2027, 0, 11, 12),
      minimumDate: new Date(2027, 0, 11),
      maximumDate: new Date(2027, 0, 20, 23, 59, 59, 999),
    });
  });

  it('confirms the day shown, although it is already the next one in Bishkek and UTC', () => {
    const { props, options } = renderDialog();

    options.onValueChange({}, new Date('2027-01-16T23:30:00-08:00'));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-16');
  });

  it('confirms the time shown on a 24-hour clock', () => {
    const { props, options } = renderDialog({ mode: 'time', initialValue: '18:05' });

    options.onValueChange({}, options.value);

    expect(options.is24Hour).toBe(true);
    expect(props.onConfirm).toHaveBeenCalledWith('18:05');
  });

  it.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
    const { props, options } = renderDialog();

    options[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen on a re-render', () => {
    renderDialog();

    screen.rerender(<DatePickerDialog {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('closes on unmount', () => {
    renderDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('on iOS', () => {
  function pickDayAndPress(buttonName: string) {
    const props = createProps();
    render(<IosDialog {...props} />);
    const picker = screen.UNSAFE_getAllByProps({ display: 'inline' })[0];
    fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 16, 12));
    fireEvent.press(screen.getByRole('button', { name: buttonName }));
    return props;
  }

  it('confirms the picked day on Done', () => {
    expect(pickDayAndPress('Done').onConfirm).toHaveBeenCalledWith('2027-01-16');
  });

  it('discards the picked day on Cancel', () => {
    const props = pickDayAndPress('Cancel');

    expect(props.onConfirm).not.toHaveBeenCalled();
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
