import { screen } from '@testing-library/react-native';

/** The accessible names of the rendered rows of the Saved tab, in order. */
export function listSavedRows(): string[] {
  return screen
    .queryAllByRole('button')
    .filter(({ props }) => props.accessibilityActions?.some(({ name }) => name === 'delete'))
    .map(({ props }) => props.accessibilityLabel);
}
