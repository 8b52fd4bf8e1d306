import { act, fireEvent, screen } from "@testing-library/react-native";

import { createSession, flushPromises, TEST_NOW } from "@/__tests__/support/app";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { ProfileScreen } from "@/components/profile/ProfileScreen";
import { useCommunityBadgeToast } from "@/hooks/profile/useCommunityBadgeToast";
import { EMPTY_USER_STATS } from "@/types/userStats";

function listBarMinutes() {
  return screen
    .getAllByRole("button", { name: /day, \d+ minutes?$/ })
    .map((bar) => Number(/\d+/.exec(bar.props["aria-label"] ?? bar.props.accessibilityLabel)[0]));
}

describe.each([
  { firstDay: "Monday", firstWeekday: 1, expectedTotal: 20, expectedBars: [20, 0, 0, 0, 0, 0, 0] },
  { firstDay: "Sunday", firstWeekday: 0, expectedTotal: 50, expectedBars: [30, 20, 0, 0, 0, 0, 0] },
])("30 minutes on Sunday and 20 on Monday, where weeks start on $firstDay", (row) => {
  beforeEach(() =>
    renderScreen(<ProfileScreen />, {
      now: new Date("2027-03-08T12:00:00Z"),
      device: { locale: { getTimeZone: () => "UTC", getFirstWeekday: () => row.firstWeekday } },
      server: {
        sessions: [
          createSession({ localDate: "2027-03-07", durationSec: 1800 }),
          createSession({ localDate: "2027-03-08", durationSec: 1200 }),
        ],
      },
    }),
  );

  test(`this week is ${row.expectedTotal} minutes`, () => {
    expect(screen.getByLabelText(`${row.expectedTotal} min this week`)).toBeOnTheScreen();
  });

  test("the bars agree", () => {
    expect(listBarMinutes()).toEqual(row.expectedBars);
  });
});

test("the week adds up seconds before rounding down", async () => {
  const sessions = ["2027-03-09", "2027-03-10"].map((localDate) =>
    createSession({ localDate, durationSec: 90 }),
  );

  await renderScreen(<ProfileScreen />, { server: { sessions } });

  expect(screen.getByLabelText("3 min this week")).toBeOnTheScreen();
});

test("a session saved offline appears in the bars", async () => {
  const { stores } = await renderScreen(<ProfileScreen />, { isOnline: false });

  await act(() => stores.practiceLog.saveSession(createSession()));

  expect(screen.getByRole("button", { name: "Wednesday, 10 minutes" })).toBeOnTheScreen();
});

test("a touch on a bar shows that day's minutes", async () => {
  await renderScreen(<ProfileScreen />, {
    server: { sessions: [createSession({ localDate: "2027-03-09" })] },
  });

  await pressControl("button", "Tuesday, 10 minutes");

  expect(screen.getByText("Tue, Mar 9 · 10 minutes")).toBeOnTheScreen();
});

test("a screen reader cannot step the monthly line past today", async () => {
  await renderScreen(<ProfileScreen />);

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(screen.getByText("Wed, Mar 10 · 0 minutes")).toBeOnTheScreen();
});

describe("with a first session in November", () => {
  beforeEach(async () => {
    await renderScreen(<ProfileScreen />, { server: { dailyTotals: { "2026-11-20": 2520 } } });
    for (let count = 0; count < 4; count++) await pressControl("button", "Previous month");
  });

  test("the month chart shows totals from before the cached sessions", () => {
    expect(
      screen.getByRole("adjustable", { name: "Daily minutes in November 2026" }),
    ).toHaveAccessibilityValue({
      text: "42 minutes",
    });
  });

  test("the month chart pages no further back", () => {
    expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
  });
});

test("a badge that is ahead shows its progress in a sheet", async () => {
  await renderScreen(<ProfileScreen />, { server: { sessions: [createSession()] } });

  await pressControl("button", /^3-day streak/);

  expect(screen.getByText("1 of 3 days")).toBeOnTheScreen();
});

describe("community badges", () => {
  function BadgeListener() {
    useCommunityBadgeToast();
    return null;
  }

  async function recordBadges(badges) {
    const { services } = await renderScreen(<BadgeListener />);
    services.server.stats.emit({ ...EMPTY_USER_STATS, badges });
    await act(flushPromises);
  }

  test("a new one shows a toast", async () => {
    await recordBadges({ firstWin: TEST_NOW.getTime() });

    expect(screen.getByText("New badge: First win")).toBeOnTheScreen();
  });

  test("an old one that arrives after a sign-in shows none", async () => {
    await recordBadges({ firstWin: Date.parse("2027-01-01") });

    expect(screen.queryByText(/New badge/)).toBeNull();
  });
});
