import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushPromises } from "./createTestStores";

/** Moves the services' clock and Jest's timers together. */
export async function advanceTime({ clock }, durationMs: number): Promise<void> {
  clock.now = new Date(clock.now.getTime() + durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Moves the clock while no timer fires, as when the app is in the background, and then returns to the app. */
export function returnFromBackground({ clock, device }, durationMs: number): void {
  clock.now = new Date(clock.now.getTime() + durationMs);
  act(() => device.appState.emit(true));
}

/** Presses a control and waits for the storage writes that it starts. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(async () => {
    await flushPromises();
    await jest.advanceTimersByTimeAsync(0);
  });
}
