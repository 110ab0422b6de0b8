import { render, screen } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => () => null);

function renderPicker(props) {
  render(<PhoneDateTimePicker isVisible locale="ko" confirmLabel="확인" cancelLabel="취소" {...props} />);
  return screen.UNSAFE_getByType(DateTimePickerModal).props;
}

test('opens on local midnight, and allows the whole of the last day', () => {
  const { date, maximumDate } = renderPicker({ mode: 'date', value: '2027-06-01', maximumDate: '2027-06-05' });

  expect([date, maximumDate]).toEqual([new Date(2027, 5, 1), new Date(2027, 5, 5, 23, 59, 59, 999)]);
});

test.each([
  ['date', '2027-06-01', '2027-06-03'],
  ['time', '08:00', '00:30'],
])('returns the local %s as text', (mode, value, expectedValue) => {
  const onConfirm = jest.fn();

  renderPicker({ mode, value, onConfirm }).onConfirm(new Date(2027, 5, 3, 0, 30));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});
