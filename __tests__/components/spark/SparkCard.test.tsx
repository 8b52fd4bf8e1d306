import { act, fireEvent, screen } from "expo-router/testing-library";

import {
  createAccount,
  createSettings,
  FakeMonitor,
  flushPromises,
  TEST_TODAY,
  TEST_UID,
} from "@/__tests__/support/app";
import { createSpark } from "@/__tests__/support/app/createSpark";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { SparkCard } from "@/components/spark/SparkCard";
import { AppError } from "@/types/appError";

const SPARK = createSpark();

function renderCard({ serverSpark = SPARK, sparks = {}, ...options } = {}) {
  const monitor = new FakeMonitor(serverSpark);
  const subscribeToSpark = (_uid, _date, observer) => monitor.subscribe(observer.onValue);
  return renderScreen(<SparkCard />, { ...options, api: { sparks: { subscribeToSpark, ...sparks } } });
}

/** Presses a button and lets the sheet's exit and the resulting writes finish. */
async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole("button", { name }));
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(flushPromises);
}

test("an offline user gets a Spark from the phone", async () => {
  await renderCard({ isOnline: false, server: { settings: createSettings({ sparkInterests: ["theory"] }) } });

  expect(screen.getByText("Daily Spark · Theory")).toBeOnTheScreen();
});

test("the phone stores its Spark when the server has none", async () => {
  const { services } = await renderCard({ serverSpark: null });

  expect(services.api.sparks.saveSpark).toHaveBeenCalledWith(
    TEST_UID,
    expect.objectContaining({ date: TEST_TODAY }),
  );
});

test("accepting prefills the timer", async () => {
  const { stores } = await renderCard({ serverSpark: createSpark({ pieceId: "partita" }) });

  await pressButton(/Daily Spark/);
  await pressButton("Accept");

  expect(stores.timer.getState().setup).toEqual({
    sparkId: TEST_TODAY,
    pieceId: "partita",
    goal: SPARK.title,
    targetMin: 5,
  });
});

test("accepting never replaces a running timer", async () => {
  const { stores } = await renderCard();
  await act(() => stores.timer.start({ goal: "Scales" }));

  await pressButton(/Daily Spark/);
  await pressButton("Accept");

  expect(stores.timer.getState().setup).toMatchObject({ goal: "Scales", sparkId: null });
});

test("dismissing an accepted Spark clears its prefill", async () => {
  const { stores } = await renderCard({ serverSpark: createSpark({ status: "accepted" }) });
  await act(() => stores.timer.prefillSetup({ sparkId: TEST_TODAY, goal: SPARK.title }));

  await pressButton(/Daily Spark/);
  await pressButton("Dismiss");

  expect(stores.timer.getState().setup).toMatchObject({ sparkId: null, goal: null });
});

test("a dismissal can be undone", async () => {
  await renderCard();
  await pressButton(/Daily Spark/);
  await pressButton("Dismiss");

  await pressButton("Undo");

  expect(screen.getByText(SPARK.title)).toBeOnTheScreen();
});

test("Swap is disabled offline", async () => {
  await renderCard({ isOnline: false });

  await pressButton(/Daily Spark/);

  expect(screen.getByRole("button", { name: "Swap" })).toBeDisabled();
});

test("the sheet shows the number of remaining swaps", async () => {
  await renderCard({ server: { account: createAccount({ swapsUsedToday: 2, lastSwapDate: TEST_TODAY }) } });

  await pressButton(/Daily Spark/);

  expect(screen.getByText("1 swap left today.")).toBeOnTheScreen();
});

test("a refused swap shows the reason", async () => {
  const swapSpark = jest.fn().mockRejectedValue(new AppError("swapLimitReached", "swap 4 exceeds 3"));
  await renderCard({ sparks: { swapSpark } });

  await pressButton(/Daily Spark/);
  await pressButton("Swap");

  expect(screen.getByText(/all three swaps for today/)).toBeOnTheScreen();
});

test("a done Spark offers no action", async () => {
  await renderCard({ serverSpark: createSpark({ status: "done" }) });

  expect(screen.queryByRole("button")).toBeNull();
});
