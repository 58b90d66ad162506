import { screen } from '@testing-library/react-native';

/** Returns the label of each text input that renders during `action`. A render replaces its props object. */
export async function listRerenderedFields(action) {
  const inputs = screen.UNSAFE_root.findAllByType('TextInput');
  const propsBefore = inputs.map((input) => input.props);
  await action();
  return inputs
    .filter((input, index) => input.props !== propsBefore[index])
    .map((input) => input.props['aria-label']);
}
