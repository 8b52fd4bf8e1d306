import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushPromises } from "./createTestStores";

/** Replaces a field's text and waits for the validation, requests and renders that follow. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => {
    await flushPromises();
    await jest.advanceTimersByTimeAsync(0);
  });
}
