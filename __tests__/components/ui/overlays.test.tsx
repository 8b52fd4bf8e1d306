import { act, fireEvent, renderHook, screen, within } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Modal } from "react-native";

import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { UiProvider } from "@/components/ui/UiProvider";
import { useConfirm } from "@/context/DialogContext";
import { useToast } from "@/context/ToastContext";

function renderOverlays({ isSheetOpen = false } = {}) {
  const onSheetClose = jest.fn();
  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <UiProvider>
        {children}
        <Sheet isOpen={isSheetOpen} onClose={onSheetClose} title="Edit piece">
          <Text>Fields</Text>
        </Sheet>
      </UiProvider>
    );
  }
  const { result } = renderHook(() => ({ confirm: useConfirm(), showToast: useToast() }), {
    wrapper: Wrapper,
  });

  function openDialog() {
    const onResult = jest.fn();
    act(() => void result.current.confirm({ title: "Delete piece?", confirmLabel: "Delete" }).then(onResult));
    return onResult;
  }
  return { openDialog, showToast: result.current.showToast, onSheetClose };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s resolves confirm to %s", async (name, expectedResult) => {
  const onResult = renderOverlays().openDialog();

  await act(async () => fireEvent.press(screen.getByRole("button", { name })));

  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test("a replaced dialog resolves to false", async () => {
  const { openDialog } = renderOverlays();
  const onFirstResult = openDialog();

  await act(async () => openDialog());

  expect(onFirstResult).toHaveBeenCalledWith(false);
});

test("a dialog hides the content beneath it from screen readers", () => {
  renderOverlays({ isSheetOpen: true }).openDialog();

  expect(screen.queryByText("Fields")).toBeNull();
});

test("a dialog renders inside the open sheet's Modal", () => {
  renderOverlays({ isSheetOpen: true }).openDialog();

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Delete piece?")).toBeOnTheScreen();
});

test("Android's back button closes the dialog before the sheet", () => {
  const { openDialog, onSheetClose } = renderOverlays({ isSheetOpen: true });
  openDialog();

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

  expect(screen.queryByText("Delete piece?")).toBeNull();
  expect(onSheetClose).not.toHaveBeenCalled();
});

test("a toast renders inside the open sheet's Modal", () => {
  const { showToast } = renderOverlays({ isSheetOpen: true });

  act(() => showToast("Saved"));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Saved")).toBeOnTheScreen();
});

test("a toast disappears after its timeout", () => {
  const { showToast } = renderOverlays();
  act(() => showToast("Saved"));

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText("Saved")).toBeNull();
});

test("a toast's action runs and dismisses the toast", () => {
  const onPress = jest.fn();
  const { showToast } = renderOverlays();
  act(() => showToast("Deleted", { action: { label: "Undo", onPress } }));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Deleted")).toBeNull();
});
