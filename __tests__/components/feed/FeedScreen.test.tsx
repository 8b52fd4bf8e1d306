import { act, fireEvent, screen } from "@testing-library/react-native";

import { FakeMonitor, flushPromises, MemoryStorage, TEST_NOW } from "@/__tests__/support/app";
import { BUDDY_LIST, BUDDY_PROFILE, createWinItem } from "@/__tests__/support/app/posts";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { FeedScreen } from "@/components/feed/FeedScreen";
import { AppError } from "@/types/appError";

const PAGE = { items: [createWinItem()], newestCreatedAt: TEST_NOW.getTime(), nextCursor: null };

function createSubscription(value) {
  const monitor = new FakeMonitor(value);
  return (_uid, observer) => monitor.subscribe(observer.onValue);
}

function renderFeed({ feed = {}, posts = {}, ...options } = {}) {
  return renderScreen(<FeedScreen />, {
    ...options,
    api: {
      buddies: { subscribeToBuddyList: createSubscription(BUDDY_LIST) },
      feed: { fetchPage: async () => PAGE, ...feed },
      posts,
    },
  });
}

test("a launch without a connection shows the saved feed and the offline banner", async () => {
  const device = { storage: new MemoryStorage() };
  await renderFeed({ device });
  await screen.findByText("From memory");
  await act(flushPromises);
  screen.unmount();

  await renderScreen(<FeedScreen />, { device, isOnline: false });

  expect(await screen.findByText("From memory")).toBeOnTheScreen();
  expect(screen.getByText("You’re offline. This is your saved feed.")).toBeOnTheScreen();
});

test("Try again loads the feed after a failure", async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(new AppError("timeout", "no response"))
    .mockResolvedValue(PAGE);
  await renderFeed({ feed: { fetchPage } });

  fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("From memory")).toBeOnTheScreen();
});

test("a page without a readable post is followed by the next page", async () => {
  const emptyPage = { ...PAGE, items: [], nextCursor: { id: "a", createdAt: 1 } };

  await renderFeed({ feed: { fetchPage: async (_uid, _authors, cursor) => (cursor ? PAGE : emptyPage) } });

  expect(await screen.findByText("From memory")).toBeOnTheScreen();
});

test("returning to the app after five minutes loads the feed again", async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(PAGE)
    .mockResolvedValue({ ...PAGE, items: [] });
  const { services } = await renderFeed({ feed: { fetchPage } });
  await screen.findByText("From memory");
  jest.setSystemTime(Date.now() + 5 * 60_000);

  act(() => services.device.appState.emit(true));

  expect(await screen.findByText("All quiet for now")).toBeOnTheScreen();
});

test("a refused cheer is undone and explained", async () => {
  const setCheer = jest.fn().mockRejectedValue(new AppError("permissionDenied", "refused"));
  await renderFeed({ posts: { setCheer } });

  fireEvent.press(await screen.findByRole("checkbox", { name: "Cheer" }));

  expect(await screen.findByText("This isn’t available to you.")).toBeOnTheScreen();
  expect(await screen.findByRole("checkbox", { name: "Cheer", checked: false })).toBeOnTheScreen();
});

test.each([
  ["is shown before it expires", 1, 1],
  ["is hidden once it has expired", 0, 0],
])("a practicing-now item %s", async (_, remainingMs, expectedCount) => {
  const now = TEST_NOW.getTime();
  const run = { id: BUDDY_PROFILE.id, pieceTitle: null, resumedAt: now, accumulatedSec: 0, paused: true };

  await renderFeed({
    feed: { subscribeToPracticingBuddies: createSubscription([{ ...run, expiresAt: now + remainingMs }]) },
  });

  await screen.findByText("From memory");
  expect(screen.queryAllByText("Priya is practicing")).toHaveLength(expectedCount);
});
