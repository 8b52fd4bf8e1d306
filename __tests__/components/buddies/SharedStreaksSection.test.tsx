import { fireEvent, screen } from "expo-router/testing-library";

import { createSession, TEST_TODAY } from "@/__tests__/support/app";
import {
  BEN,
  createBuddyList,
  createSharedStreak,
  pressButton,
  renderSocialScreen,
  runPendingWork,
} from "@/__tests__/support/app/renderSocialScreen";
import { SharedStreaksSection } from "@/components/sharedStreaks/SharedStreaksSection";

function renderSection(streakFields = {}, options = {}) {
  return renderSocialScreen(<SharedStreaksSection />, {
    buddyList: createBuddyList("buddy"),
    sharedStreaks: [createSharedStreak(streakFields)],
    ...options,
  });
}

test.each([
  ["A minute each keeps it going", [], []],
  ["You practiced today", [createSession()], []],
  ["Ben practiced today", [], [TEST_TODAY]],
  ["You both practiced today", [createSession()], [TEST_TODAY]],
])("an active streak can read %j", async (expectedText, sessions, partnerDates) => {
  await renderSection({ practicedDates: { [BEN.id]: partnerDates } }, { server: { sessions } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a broken streak can be started again", async () => {
  const { services } = await renderSection({ status: "broken" });

  await pressButton("You and Ben · Start again together");
  fireEvent.press(screen.getByLabelText("Start again together"));
  await runPendingWork();

  expect(services.api.sharedStreaks.startSharedStreak).toHaveBeenCalledWith(BEN.id);
});

test("a streak ends only after a confirmation", async () => {
  const { services } = await renderSection();
  await pressButton(/^You and Ben/);

  await pressButton("End shared streak");
  expect(services.api.sharedStreaks.endSharedStreak).not.toHaveBeenCalled();
  await pressButton("End streak");

  expect(services.api.sharedStreaks.endSharedStreak).toHaveBeenCalledWith(BEN.id);
});
