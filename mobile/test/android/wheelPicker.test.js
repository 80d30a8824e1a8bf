import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { openPicker } from '../support/openPicker';

const nativePicker = { openPicker: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() };

// The library looks up its native module while it loads.
NativeModules.RNDatePicker = nativePicker;
const { DateInput, TimeInput } = require('../../src/components/ui/DateTimeInput');

function emitDialogEvent(eventName, fields) {
  const [{ id }] = nativePicker.openPicker.mock.lastCall;
  act(() => DeviceEventEmitter.emit(eventName, { id, ...fields }));
}

test('the dialog starts at the typed time, in Korean time', async () => {
  await openPicker(TimeInput, '0930');
  expect(nativePicker.openPicker.mock.calls).toMatchObject([
    [{ mode: 'time', timezoneOffsetInMinutes: '540', date: expect.stringMatching(/T00:30:00/) }],
  ]);
});

test('confirming writes the Korean date of the wheel', async () => {
  const onChange = await openPicker(DateInput, '2027-03-08');
  emitDialogEvent('onConfirm', { date: '2027-03-09T15:30:00.000Z' });
  expect(onChange.mock.calls).toEqual([['2027-03-10']]);
});

test('a cancelled dialog can be opened again', async () => {
  await openPicker(TimeInput, '09:30');
  emitDialogEvent('onCancel');
  await userEvent.press(screen.getByRole('button', { name: 'Choose: Start' }));
  expect(nativePicker.openPicker).toHaveBeenCalledTimes(2);
});
