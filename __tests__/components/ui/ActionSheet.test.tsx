import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";

import { ActionSheet } from "@/components/ui/ActionSheet";
import { UiProvider } from "@/components/ui/UiProvider";
import { motion } from "@/constants/designTokens";

function RecordingMenu({ onRename }: { onRename: () => void }) {
  const [isOpen, setIsOpen] = useState(true);
  const actions = isOpen ? [{ icon: Pencil, label: "Rename", onPress: onRename }] : [];
  return <ActionSheet title="Take 7" isOpen={isOpen} onClose={() => setIsOpen(false)} actions={actions} />;
}

function pressMenuButton(name: string) {
  const onRename = jest.fn();
  render(<RecordingMenu onRename={onRename} />, { wrapper: UiProvider });
  fireEvent.press(screen.getByRole("button", { name }));
  return onRename;
}

const finishExitAnimation = () => act(() => jest.advanceTimersByTime(motion.transitionMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an action runs once, and only after the exit animation", () => {
  const onRename = pressMenuButton("Rename");
  expect(onRename).not.toHaveBeenCalled();

  finishExitAnimation();

  expect(onRename).toHaveBeenCalledTimes(1);
});

test("closing without a choice runs no action", () => {
  const onRename = pressMenuButton("Close");

  finishExitAnimation();

  expect(onRename).not.toHaveBeenCalled();
});

test("the rows stay during the exit animation although actions is empty", () => {
  pressMenuButton("Close");

  expect(screen.getByText("Rename")).toBeOnTheScreen();
});

test("the content is unmounted after the exit animation", () => {
  pressMenuButton("Close");

  finishExitAnimation();

  expect(screen.queryByText("Rename")).toBeNull();
});
