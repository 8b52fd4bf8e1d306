import { fireEvent, screen } from "expo-router/testing-library";

import {
  BEN,
  createBuddyList,
  pressButton,
  renderSocialScreen,
  runPendingWork,
} from "@/__tests__/support/app/renderSocialScreen";
import { BlockedUsersScreen } from "@/components/buddies/BlockedUsersScreen";
import { BuddiesScreen } from "@/components/buddies/BuddiesScreen";
import { AppError } from "@/types/appError";

test("an empty buddy list leads to Discover", async () => {
  await renderSocialScreen(<BuddiesScreen />, {});

  await pressButton("Discover musicians");

  expect(screen).toHavePathname("/discover");
});

test.each([
  ["incomingRequest", "Decline Ben Okoro", "declineRequest"],
  ["sentRequest", "Cancel request to Ben Okoro", "cancelRequest"],
] as const)("for the relation %s, %s calls %s", async (relation, buttonName, functionName) => {
  const { services } = await renderSocialScreen(<BuddiesScreen />, { buddyList: createBuddyList(relation) });

  await pressButton(buttonName);

  expect(services.api.buddies[functionName]).toHaveBeenCalledWith(BEN.id);
});

test("a refused acceptance tells the reason", async () => {
  const acceptRequest = () => Promise.reject(new AppError("buddyLimitReached", "limit"));
  await renderSocialScreen(<BuddiesScreen />, {
    buddyList: createBuddyList("incomingRequest"),
    api: { buddies: { acceptRequest } },
  });

  await pressButton("Accept Ben Okoro");

  expect(screen.getByText("You’ve reached the limit of 500 buddies.")).toBeOnTheScreen();
});

test("a long buddy list can be searched without accents", async () => {
  const profiles = Array.from({ length: 9 }, (_, index) => ({ ...BEN, id: `ben${index}` }));
  const buddyList = createBuddyList("buddy", [...profiles, { ...BEN, id: "ines", displayName: "Inês Ríos" }]);
  await renderSocialScreen(<BuddiesScreen />, { buddyList });

  fireEvent.changeText(screen.getByLabelText("Search buddies"), "rios");
  await runPendingWork();

  expect(screen.getAllByText(/Inês Ríos|Ben Okoro/)).toHaveLength(1);
});

test("offline, the blocked list does not claim to be empty", async () => {
  await renderSocialScreen(<BlockedUsersScreen />, { isOnline: false });

  expect(screen.getByText("This list needs a connection.")).toBeOnTheScreen();
});
