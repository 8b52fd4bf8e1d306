import { screen } from "expo-router/testing-library";

import {
  BEN,
  createBuddyList,
  pressButton,
  renderSocialScreen,
  runPendingWork,
} from "@/__tests__/support/app/renderSocialScreen";
import { MusicianScreen } from "@/components/musician/MusicianScreen";
import { AppError } from "@/types/appError";

async function renderMusician(fetchProfile = jest.fn().mockResolvedValue(BEN), options = {}) {
  const rendered = await renderSocialScreen(<MusicianScreen uid={BEN.id} />, {
    ...options,
    api: { musicians: { fetchProfile } },
  });
  await runPendingWork();
  return rendered;
}

test("a profile that the rules hide is not available", async () => {
  await renderMusician(jest.fn().mockResolvedValue(null));

  expect(screen.getByText("This profile isn’t available.")).toBeOnTheScreen();
});

test("a profile that failed to load can be tried again", async () => {
  await renderMusician(
    jest.fn().mockRejectedValueOnce(new AppError("timeout", "timeout")).mockResolvedValue(BEN),
  );

  await pressButton("Try again");

  expect(screen.getByRole("heading", { name: "Ben Okoro" })).toBeOnTheScreen();
});

test("offline, a profile that was never loaded says that it needs a connection", async () => {
  await renderMusician(undefined, { isOnline: false });

  expect(screen.getByText("This profile needs a connection.")).toBeOnTheScreen();
});

test("a user who is not a buddy is offered no shared streak", async () => {
  await renderMusician();

  expect(screen.queryByRole("button", { name: "Start a shared streak" })).toBeNull();
});

test("an incoming request can be accepted", async () => {
  const { services } = await renderMusician(undefined, { buddyList: createBuddyList("incomingRequest") });

  await pressButton("Accept request");

  expect(services.api.buddies.acceptRequest).toHaveBeenCalledWith(BEN.id);
});

test("canceling the confirmation keeps the buddy", async () => {
  const { services } = await renderMusician(undefined, { buddyList: createBuddyList("buddy") });
  await pressButton("Buddies");
  await pressButton("Remove buddy");

  await pressButton("Cancel");

  expect(services.api.buddies.removeBuddy).not.toHaveBeenCalled();
});
