import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DateInput, TimeInput } from '../../src/components/ui/DateTimeInput';
import { openPicker } from '../support/openPicker';

function getNativePicker() {
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

function spinWheel(isoInstant) {
  fireEvent(getNativePicker(), 'change', { nativeEvent: { timestamp: Date.parse(isoInstant) } });
}

test('the wheel starts at the typed time, in Korean time', async () => {
  await openPicker(TimeInput, '0930');
  const { date, timeZoneName } = getNativePicker().props;
  expect(timeZoneName).toBe('Asia/Seoul');
  expect(new Date(date).toISOString()).toMatch(/T00:30:00/);
});

test('Done writes the Korean date of the wheel', async () => {
  const onChange = await openPicker(DateInput, '2027-03-08');
  spinWheel('2027-03-09T15:30:00Z');
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2027-03-10']]);
});

test('closing the sheet keeps the typed time', async () => {
  const onChange = await openPicker(TimeInput, '09:30');
  spinWheel('2027-03-08T13:00:00Z');
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onChange).not.toHaveBeenCalled();
});
