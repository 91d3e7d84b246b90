import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(name) {
  const dialog = within(await screen.findByTestId('dialog'));
  await fireEvent.press(await dialog.findByRole('button', { name, disabled: false }));
}

/** Presses a chip of a ChipSelectField, or a row of an open PickerSheet. */
export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `name` is the route name, which is the same in every language. */
export async function openTab(name) {
  await fireEvent.press(await screen.findByTestId(`tab-${name}`));
}
