import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../src/i18n/index.js';
import {
  NativeDatePicker,
  NativeHourPicker,
} from '../../src/services/native/pickers.jsx';
import { pressButton } from '../support/userActions.js';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return props => <View aria-label="Picker" {...props} />;
});

function renderPicker(Picker, props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<Picker isVisible {...callbacks} {...props} />);
  return callbacks;
}

function selectValue(date) {
  fireEvent(screen.getByLabelText('Picker'), 'change', { type: 'set' }, date);
}

test('confirms an unchanged date as the same day', async () => {
  const { onConfirm } = renderPicker(NativeDatePicker, { date: '2026-03-10' });
  await pressButton('Save');
  expect(onConfirm).toHaveBeenCalledWith('2026-03-10');
});

test('confirms the selected local day', async () => {
  const { onConfirm } = renderPicker(NativeDatePicker, { date: '2026-03-10' });
  selectValue(new Date('2026-12-31T23:30'));
  await pressButton('Save');
  expect(onConfirm).toHaveBeenCalledWith('2026-12-31');
});

test('allows the whole of the first and the last day', () => {
  renderPicker(NativeDatePicker, {
    date: '2026-03-10',
    minDate: '2026-03-01',
    maxDate: '2026-03-31',
  });
  const { minimumDate, maximumDate } = screen.getByLabelText('Picker').props;
  expect(minimumDate).toEqual(new Date('2026-03-01T00:00'));
  expect(maximumDate).toEqual(new Date('2026-03-31T23:59:59.999'));
});

test('confirms nothing when the user cancels', async () => {
  const { onConfirm, onCancel } = renderPicker(NativeDatePicker, {
    date: '2026-03-10',
  });
  await pressButton('Cancel');
  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('confirms the selected hour without its minutes', async () => {
  const { onConfirm } = renderPicker(NativeHourPicker, { hour: 9 });
  selectValue(new Date('2026-03-10T14:30'));
  await pressButton('Save');
  expect(onConfirm).toHaveBeenCalledWith(14);
});
