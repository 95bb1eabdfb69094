import { fireEvent, render, screen } from '@testing-library/react-native';

import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';

function renderPicker(props) {
  const onConfirm = jest.fn();
  render(
    <FakeDateTimePicker
      title="Start"
      initialValue={new Date('2027-06-01T08:00')}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
      {...props}
    />,
  );
  return onConfirm;
}

it('confirms the typed date and time in the local time zone', () => {
  const onConfirm = renderPicker({ mode: 'datetime' });

  fireEvent.changeText(screen.getByLabelText('Date'), '2027-06-15');
  fireEvent.changeText(screen.getByLabelText('Time'), '14:30');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-06-15T14:30'));
});

it('does not confirm a date after maximumDate', () => {
  const onConfirm = renderPicker({ mode: 'date', maximumDate: new Date('2027-06-01T08:00') });

  fireEvent.changeText(screen.getByLabelText('Date'), '2027-06-02');
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).not.toHaveBeenCalled();
});
