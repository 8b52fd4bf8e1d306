import { fireEvent, screen } from "expo-router/testing-library";

import {
  BEN,
  createBuddyList,
  pressButton,
  renderSocialScreen,
} from "@/__tests__/support/app/renderSocialScreen";
import { MessageButton } from "@/components/messages/MessageButton";
import { MessagesScreen } from "@/components/messages/MessagesScreen";
import { NewGroupScreen } from "@/components/messages/NewGroupScreen";
import { NewMessageScreen } from "@/components/messages/NewMessageScreen";
import { AppError } from "@/types/appError";

test("an empty inbox leads to a new message", async () => {
  const subscribeToInbox = (_uid, _maxCount, observer) => observer.onValue([]);
  await renderSocialScreen(<MessagesScreen />, { api: { threads: { subscribeToInbox } } });

  await pressButton("Write a message");

  expect(screen).toHavePathname("/threads/new");
});

test("Try again attaches a failed inbox listener again", async () => {
  const subscribeToInbox = jest.fn((_uid, _maxCount, observer) =>
    observer.onError(new AppError("unknown", "failed")),
  );
  await renderSocialScreen(<MessagesScreen />, { api: { threads: { subscribeToInbox } } });

  await pressButton("Try again");

  expect(subscribeToInbox).toHaveBeenCalledTimes(2);
});

test("offline, an inbox that never loaded says so", async () => {
  await renderSocialScreen(<MessagesScreen />, { isOnline: false });

  expect(screen.getByText("Messages appear once you’re connected.")).toBeOnTheScreen();
});

test("a new message without buddies leads to Discover", async () => {
  await renderSocialScreen(<NewMessageScreen />, {});

  await pressButton("Discover musicians");

  expect(screen).toHavePathname("/discover");
});

test("a group without members is refused with the reason", async () => {
  await renderSocialScreen(<NewGroupScreen />, { buddyList: createBuddyList("buddy") });
  fireEvent.changeText(screen.getByLabelText("Group name"), "Duo");

  await pressButton("Create group");

  expect(screen.getByText("Pick at least one buddy.")).toBeOnTheScreen();
});

test.each([
  ["no link", null, "Send request", "requestBuddy"],
  ["an incoming request", createBuddyList("incomingRequest"), "Accept", "acceptRequest"],
])("Message on a profile with %s offers the next step", async (_, buddyList, buttonName, functionName) => {
  const { services } = await renderSocialScreen(<MessageButton profile={BEN} />, { buddyList });
  await pressButton("Message");

  await pressButton(buttonName);

  expect(services.api.buddies[functionName]).toHaveBeenCalledWith(BEN.id);
});
