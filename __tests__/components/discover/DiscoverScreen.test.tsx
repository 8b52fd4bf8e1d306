import { fireEvent, screen } from "expo-router/testing-library";

import { createAccount } from "@/__tests__/support/app";
import {
  BEN,
  createBuddyList,
  pressButton,
  renderSocialScreen,
  runPendingWork,
} from "@/__tests__/support/app/renderSocialScreen";
import { DiscoverScreen } from "@/components/discover/DiscoverScreen";
import { AppError } from "@/types/appError";

const PAGE_WITH_BEN = { musicians: [{ profile: BEN, pieces: [] }], nextCursor: null };

async function renderDiscover(searchMusicians = jest.fn().mockResolvedValue(PAGE_WITH_BEN), options = {}) {
  await renderSocialScreen(<DiscoverScreen />, { ...options, api: { discover: { searchMusicians } } });
  await runPendingWork();
  return searchMusicians;
}

test.each([
  ["buddy", "Buddies"],
  ["sentRequest", "Requested"],
] as const)("a result with the relation %s is marked %j", async (relation, expectedText) => {
  await renderDiscover(undefined, { buddyList: createBuddyList(relation) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("quick typing sends one search, for the last text", async () => {
  const searchMusicians = await renderDiscover();

  for (const text of ["D", "Dvo", "Dvořák"]) {
    fireEvent.changeText(screen.getByLabelText("Search musicians or pieces"), text);
  }
  await runPendingWork();

  expect(searchMusicians.mock.calls.map(([filters]) => filters.text)).toEqual(["", "dvorak"]);
});

test("an empty page with a cursor continues the search", async () => {
  const emptyPage = { musicians: [], nextCursor: { lastActiveAt: 0, uid: "last" } };

  await renderDiscover(jest.fn().mockResolvedValueOnce(emptyPage).mockResolvedValue(PAGE_WITH_BEN));

  expect(screen.getByText("Ben Okoro")).toBeOnTheScreen();
});

test("a failed search can be tried again", async () => {
  const error = new AppError("timeout", "timeout");
  await renderDiscover(jest.fn().mockRejectedValueOnce(error).mockResolvedValue(PAGE_WITH_BEN));

  await pressButton("Try again");

  expect(screen.getByText("Ben Okoro")).toBeOnTheScreen();
});

test("a loaded result is hidden when there is a block with its user", async () => {
  await renderDiscover(undefined, { server: { account: createAccount({ hiddenUserIds: [BEN.id] }) } });

  expect(screen.queryByText("Ben Okoro")).toBeNull();
});

test("offline, Discover says that it needs a connection", async () => {
  await renderDiscover(undefined, { isOnline: false });

  expect(screen.getByText("Discover needs a connection.")).toBeOnTheScreen();
});
