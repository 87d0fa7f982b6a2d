import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform, View } from 'react-native';

import { DateTimePicker } from '@/adapters/dateTimePicker/DateTimePicker';
import { PickerSheet } from '@/adapters/dateTimePicker/PickerSheet';

jest.mock('@/adapters/dateTimePicker/PickerSheet', () => ({ PickerSheet: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ i18n: { language: 'tr' } }) }));

const DATE_PROPS = { mode: 'date', value: '2027-03-28' };
const TIME_PROPS = { mode: 'time', value: '01:30' };
const SELECTIONS = [
  ['2027-10-31', DATE_PROPS, new Date(2027, 9, 31, 12)],
  ['23:05', TIME_PROPS, new Date('2000-01-01T23:05:00Z')],
];

if (Platform.OS === 'android') {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.clearAllMocks());

  test.each(SELECTIONS)('confirms the selection %s', (expectedValue, props, date) => {
    const onConfirm = jest.fn();
    render(<DateTimePicker {...props} onConfirm={onConfirm} />);

    getDialogOptions().onValueChange({}, date);

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  test('shows a time in UTC on a 24-hour clock', () => {
    render(<DateTimePicker {...TIME_PROPS} />);

    expect(getDialogOptions()).toMatchObject({
      value: new Date('2000-01-01T01:30:00Z'),
      timeZoneName: 'UTC',
      is24Hour: true,
    });
  });

  test('does not reopen the dialog when a callback changes', () => {
    render(<DateTimePicker {...DATE_PROPS} onDismiss={jest.fn()} />);

    screen.rerender(<DateTimePicker {...DATE_PROPS} onDismiss={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls the latest onDismiss', () => {
    const onDismiss = jest.fn();
    render(<DateTimePicker {...DATE_PROPS} onDismiss={jest.fn()} />);
    screen.rerender(<DateTimePicker {...DATE_PROPS} onDismiss={onDismiss} />);

    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalled();
  });

  test('closes the dialog on unmount', () => {
    render(<DateTimePicker {...DATE_PROPS} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  const getNativePicker = () => screen.UNSAFE_getByType(NativeDateTimePicker);
  const pressDone = () => fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  beforeEach(() => {
    PickerSheet.mockImplementation(({ children, onDone }) => (
      <View>
        {children}
        <Button title="Done" onPress={onDone} />
      </View>
    ));
  });

  test.each(SELECTIONS)('confirms the selection %s on Done', (expectedValue, props, date) => {
    const onConfirm = jest.fn();
    render(<DateTimePicker {...props} onConfirm={onConfirm} />);
    fireEvent(getNativePicker(), 'valueChange', {}, date);

    pressDone();

    expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
  });

  test.each([
    ['minimumDate', '2027-04-01'],
    ['maximumDate', '2027-03-01'],
  ])('confirms %s when the initial value is beyond it', (propName, limitDate) => {
    const onConfirm = jest.fn();
    render(<DateTimePicker {...DATE_PROPS} {...{ [propName]: limitDate }} onConfirm={onConfirm} />);

    pressDone();

    expect(onConfirm).toHaveBeenCalledWith(limitDate);
  });

  test("uses the app's language", () => {
    render(<DateTimePicker {...DATE_PROPS} />);

    expect(getNativePicker().props.locale).toBe('tr_TR');
  });
}
