import { act, fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { flushPromises } from "@/__tests__/support/app";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { motion } from "@/constants/designTokens";

import { createRecordingFakes } from "./createTestJournal";

/** Runs `action`, then lets promises, TanStack Query's notifications and a sheet's exit finish. */
export async function runAndSettle(action: () => unknown = () => undefined): Promise<void> {
  await act(async () => {
    action();
    await flushPromises();
  });
  await act(() => jest.advanceTimersByTimeAsync(motion.transitionMs));
}

export function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  const control = screen.getByRole(role, { name });
  return runAndSettle(() => fireEvent.press(control));
}

export async function renderWithRecordingFakes(element: ReactElement, fakes = createRecordingFakes()) {
  const rendered = await renderScreen(element, fakes.options);
  await runAndSettle();
  return { ...fakes, ...rendered };
}
