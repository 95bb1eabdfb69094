import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { ThemeProvider } from 'react-native-paper';

import { LIGHT_THEME } from '../../../src/core/theme/appTheme';
import { DateTimeDialogs } from '../../../src/services/device/views/DateTimeDialogs';
import { DateTimeSheet } from '../../../src/services/device/views/DateTimeSheet';
import { selectNativeViews } from '../../../src/services/device/views/selectNativeViews';
import { SiteCoordinates } from '../../../src/services/device/views/SiteCoordinates';
import { SiteMap } from '../../../src/services/device/views/SiteMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const COORDINATES = { latitude: 51.454513, longitude: -2.58791 };
const INITIAL_VALUE = new Date('2027-03-01T08:00:00Z');
const PICKED_DATE = new Date('2027-03-05T08:00:00Z');
const PICKED_DATE_TIME = new Date('2027-03-05T14:30:00Z');

function renderThemed(element) {
  render(element, {
    wrapper: ({ children }) => <ThemeProvider theme={LIGHT_THEME}>{children}</ThemeProvider>,
  });
}

/** `results` lists each confirmed value, and 'cancelled' for each cancellation. */
function renderPicker(Picker, overrides = {}) {
  const results = [];
  const props = {
    title: 'Start',
    mode: 'datetime',
    initialValue: INITIAL_VALUE,
    onConfirm: (value) => results.push(value),
    onCancel: () => results.push('cancelled'),
    ...overrides,
  };
  renderThemed(<Picker {...props} />);
  return { props, results };
}

beforeEach(() => jest.clearAllMocks());

describe('selectNativeViews', () => {
  it('selects the map and the picker of the platform', () => {
    expect(selectNativeViews({ hasGoogleMapsKey: true })).toEqual({
      SiteMap,
      DateTimePicker: Platform.select({ ios: DateTimeSheet, android: DateTimeDialogs }),
    });
  });

  it('replaces the map without a Google Maps key, on Android only', () => {
    expect(selectNativeViews({ hasGoogleMapsKey: false }).SiteMap).toBe(
      Platform.select({ ios: SiteMap, android: SiteCoordinates }),
    );
  });
});

describe('SiteCoordinates', () => {
  it('shows the position to five decimal places', () => {
    renderThemed(<SiteCoordinates coordinates={COORDINATES} />);

    expect(screen.getByText('51.45451, -2.58791')).toBeOnTheScreen();
  });
});

describe('SiteMap', () => {
  it.each([
    ['dragEnd', Marker],
    ['press', MapView],
  ])('moves the pin on %s of the %s', (eventName, elementType) => {
    const onMovePin = jest.fn();
    const coordinate = { latitude: 51.5, longitude: -2.6 };
    renderThemed(<SiteMap coordinates={COORDINATES} onMovePin={onMovePin} />);

    fireEvent(screen.UNSAFE_getByType(elementType), eventName, { nativeEvent: { coordinate } });

    expect(onMovePin).toHaveBeenCalledWith(coordinate);
  });

  it('has a fixed pin without onMovePin', () => {
    renderThemed(<SiteMap coordinates={COORDINATES} />);

    expect(screen.getByLabelText('Site pin')).toHaveProp('draggable', false);
  });
});

describe('DateTimeSheet', () => {
  it.each([
    ['Done', PICKED_DATE_TIME],
    ['Cancel', 'cancelled'],
  ])('reports one result when %s follows a change', (buttonName, expectedResult) => {
    const { results } = renderPicker(DateTimeSheet);

    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, PICKED_DATE_TIME);
    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(results).toEqual([expectedResult]);
  });
});

describe('DateTimeDialogs', () => {
  const getOpenDialog = () => DateTimePickerAndroid.open.mock.lastCall[0];
  const confirmDialog = (value) => act(async () => getOpenDialog().onValueChange({}, value));
  const cancelDialog = () => act(async () => getOpenDialog().onDismiss());

  it('confirms after one dialog in date mode', async () => {
    const { results } = renderPicker(DateTimeDialogs, { mode: 'date' });

    await confirmDialog(PICKED_DATE);

    expect(results).toEqual([PICKED_DATE]);
  });

  it('opens the time dialog on the picked date', async () => {
    renderPicker(DateTimeDialogs);

    await confirmDialog(PICKED_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
  });

  it.each([
    [undefined, PICKED_DATE_TIME],
    [PICKED_DATE, PICKED_DATE],
  ])('confirms a time no later than maximumDate %p', async (maximumDate, expectedValue) => {
    const { results } = renderPicker(DateTimeDialogs, { maximumDate });

    await confirmDialog(PICKED_DATE);
    await confirmDialog(PICKED_DATE_TIME);

    expect(results).toEqual([expectedValue]);
  });

  it('cancels when the date dialog is cancelled', async () => {
    const { results } = renderPicker(DateTimeDialogs);

    await cancelDialog();

    expect(results).toEqual(['cancelled']);
  });

  it('discards the date when the time dialog is cancelled', async () => {
    const { results } = renderPicker(DateTimeDialogs);

    await confirmDialog(PICKED_DATE);
    await cancelDialog();

    expect(results).toEqual(['cancelled']);
  });

  it('does not reopen the dialog when its props change', () => {
    const { props } = renderPicker(DateTimeDialogs);

    screen.rerender(<DateTimeDialogs {...props} initialValue={PICKED_DATE} onCancel={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the open dialog when unmounted', () => {
    renderPicker(DateTimeDialogs);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
