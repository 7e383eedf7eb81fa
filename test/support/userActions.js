import { screen, userEvent, waitFor } from '@testing-library/react-native';

/** Waits for an enabled control, and returns the last match, which is the one on top. */
function findControl(role, name) {
  return waitFor(() =>
    screen.getAllByRole(role, { name, disabled: false }).at(-1),
  );
}

export async function pressButton(name) {
  await userEvent.press(await findControl('button', name));
}

export async function selectTab(name) {
  await userEvent.press(await findControl('tab', name));
}

/** Replaces the text of the field labelled `label` by pasting. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
}

export function expectNoText(text) {
  // Only the count is asserted, because Jest takes seconds to format an element for a failure.
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
