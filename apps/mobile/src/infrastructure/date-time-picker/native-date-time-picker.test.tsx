import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TurboModuleRegistry } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

// The library's own JavaScript runs; only its native dialog modules, which it loads on import, are fakes.
let closeDialog;
const dialogModule = {
  open: jest.fn(() => new Promise((resolve) => (closeDialog = resolve))),
  dismiss: jest.fn(),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (/^RNC\w+Picker$/.test(name) ? dialogModule : getEnforcing(name)));
const { NativeDateTimePicker } = jest.requireActual('./native-date-time-picker');

function buildProps(props) {
  return {
    mode: 'date',
    label: 'Birth date',
    value: '1990-06-15',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...props,
  };
}

function renderPicker(overrides) {
  const props = buildProps(overrides);
  render(<NativeDateTimePicker {...props} />);
  return props;
}

function getNativeOptions() {
  if (IS_ANDROID) return dialogModule.open.mock.lastCall[0];
  const { props } = screen.getByLabelText('Birth date');
  return { ...props, value: props.date };
}

async function pickInstant(instant) {
  const nativeEvent = { timestamp: Date.parse(instant), utcOffset: 0 };
  if (IS_ANDROID) await act(async () => closeDialog({ action: 'dateSetAction', ...nativeEvent }));
  else fireEvent(screen.getByLabelText('Birth date'), 'change', { nativeEvent });
}

beforeEach(() => dialogModule.open.mockClear());

test('the native picker receives a date and bounds before 1970 in UTC', () => {
  renderPicker({ value: '1962-07-27', minimumDate: '1900-01-01', maximumDate: '2027-01-12' });

  expect(getNativeOptions()).toMatchObject({
    timeZoneName: 'UTC',
    value: Date.parse('1962-07-27T12:00:00Z'),
    minimumDate: Date.parse('1900-01-01T12:00:00Z'),
    maximumDate: Date.parse('2027-01-12T12:00:00Z'),
  });
});

test.each([
  ['date', '1990-06-15', '1962-07-27T00:00:00Z', '1962-07-27'],
  ['date', '1990-06-15', '1962-07-27T23:59:00Z', '1962-07-27'],
  ['time', '07:00', '2000-01-01T00:05:00Z', '00:05'],
])('a %s picker at %s reports %s as %s', async (mode, value, instant, expectedValue) => {
  const { onChange } = renderPicker({ mode, value });
  await pickInstant(instant);

  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});

test('picking closes the dialog on Android and leaves the inline picker open on iOS', async () => {
  const { onClose } = renderPicker();
  await pickInstant('1962-07-27T12:00:00Z');

  expect(onClose).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

test('picking calls the onChange of the latest render', async () => {
  renderPicker();
  const latestProps = buildProps();
  screen.rerender(<NativeDateTimePicker {...latestProps} />);
  await pickInstant('1962-07-27T12:00:00Z');

  expect(latestProps.onChange).toHaveBeenCalledWith('1962-07-27');
});

if (IS_ANDROID) {
  test('a render with new callbacks does not reset the open dialog', () => {
    renderPicker();
    screen.rerender(<NativeDateTimePicker {...buildProps()} />);

    expect(dialogModule.open).toHaveBeenCalledTimes(1);
  });

  test('cancelling the dialog closes it without a change', async () => {
    const { onChange, onClose } = renderPicker();
    await act(async () => closeDialog({ action: 'dismissedAction' }));

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
}
