import { TextInput } from 'react-native';

/** A test picks a value with `fireEvent.changeText(screen.getByLabelText('time picker'), value)`. */
export function FakeDateTimePicker({ mode, value, onConfirm }) {
  return <TextInput aria-label={`${mode} picker`} value={value} onChangeText={onConfirm} />;
}
