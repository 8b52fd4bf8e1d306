import { act, screen } from "@testing-library/react-native";

import { createSession, createSettings } from "@/__tests__/support/app";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { HomeScreen } from "@/components/home/HomeScreen";

/** A streak of 5 through Monday 2027-03-08, and a reminder at 19:00. */
function renderStreakAt(instant: string) {
  const sessions = [4, 5, 6, 7, 8].map((day) => createSession({ localDate: `2027-03-0${day}` }));
  return renderScreen(<HomeScreen />, {
    now: new Date(instant),
    server: { sessions, settings: createSettings({ reminderTime: "19:00" }) },
  });
}

test("the streak is not at risk before the reminder time", async () => {
  await renderStreakAt("2027-03-09T18:59Z");

  expect(screen.getByLabelText("5 day streak")).toBeOnTheScreen();
  expect(screen.queryByText(/at risk/)).toBeNull();
});

test("the streak keeps its count while it is at risk", async () => {
  await renderStreakAt("2027-03-09T23:59Z");

  expect(screen.getByLabelText("5 day streak")).toBeOnTheScreen();
  expect(screen.getByText(/at risk/)).toBeOnTheScreen();
});

test("at midnight after a missed day, Home shows 0, Welcome back and the longest streak", async () => {
  const { services } = await renderStreakAt("2027-03-09T23:59Z");

  services.clock.now = new Date("2027-03-10T00:00Z");
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByLabelText("0 day streak")).toBeOnTheScreen();
  expect(screen.getByText("Welcome back, Maya")).toBeOnTheScreen();
  expect(screen.getByText(/Your longest is 5 days/)).toBeOnTheScreen();
});

test.each([
  [1, "20 minutes this week, Monday 20"],
  [0, "50 minutes this week, Sunday 30, Monday 20"],
])("the week bars start on the locale's first weekday %i", async (firstWeekday, expectedLabel) => {
  const sessions = [
    createSession({ localDate: "2027-03-07", durationSec: 1800 }),
    createSession({ localDate: "2027-03-08", durationSec: 1200 }),
  ];
  await renderScreen(<HomeScreen />, {
    now: new Date("2027-03-08T12:00Z"),
    server: { sessions },
    device: { locale: { getTimeZone: () => "UTC", getFirstWeekday: () => firstWeekday } },
  });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test("the goal ring sums seconds before it rounds down", async () => {
  const sessions = [createSession({ durationSec: 90 }), createSession({ durationSec: 100 })];
  await renderScreen(<HomeScreen />, { server: { sessions } });

  expect(screen.getByLabelText("3 of 20 minutes today")).toBeOnTheScreen();
});

test("the main button reads Back to practice while the timer runs", async () => {
  const { stores } = await renderScreen(<HomeScreen />);

  await act(() => stores.timer.start());

  expect(screen.getByRole("button", { name: "Back to practice" })).toBeOnTheScreen();
});
