import { fireEvent, screen } from "@testing-library/react-native";

import { createAccount, createProfile, FakeMonitor } from "@/__tests__/support/app";
import { createWin, createWinItem } from "@/__tests__/support/app/posts";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { PostScreen } from "@/components/feed/PostScreen";
import { FEED_QUERY_KEY } from "@/hooks/feed/queryKeys";
import { AppError } from "@/types/appError";

const COMMENTS = new FakeMonitor([
  { id: "first", authorId: "leo", text: "By Leo", createdAt: 1 },
  { id: "second", authorId: "aiko", text: "By Aiko", createdAt: 2 },
]);

function renderPost({ server = {}, comments = {}, reportedPaths = [] as string[] } = {}) {
  const reportedTargets = new FakeMonitor({ paths: reportedPaths });
  return renderScreen(<PostScreen postId="win" />, {
    server,
    api: {
      posts: { fetchPost: async () => createWin({ id: "win" }) },
      musicians: { fetchProfile: async (id) => createProfile({ id }) },
      reports: {
        subscribeToReportedTargets: (_uid, observer) => reportedTargets.subscribe(observer.onValue),
      },
      comments: {
        subscribeToComments: (_postId, _maxCount, observer) => COMMENTS.subscribe(observer.onValue),
        ...comments,
      },
    },
  });
}

test.each([
  ["by a blocked user", { server: { account: createAccount({ hiddenUserIds: ["leo"] }) } }],
  ["that the user has reported", { reportedPaths: ["posts/win/comments/first"] }],
])("a comment %s is left out", async (_, options) => {
  await renderPost(options);

  await screen.findByText("By Aiko");

  expect(screen.queryByText("By Leo")).toBeNull();
});

test("a failed comment keeps its text", async () => {
  await renderPost({
    comments: { createComment: jest.fn().mockRejectedValue(new AppError("timeout", "no response")) },
  });
  fireEvent.changeText(await screen.findByLabelText("Comment"), "Bravo!");

  fireEvent.press(screen.getByRole("button", { name: "Send comment" }));

  await screen.findByText("That took too long. Try again.");
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Bravo!");
});

test("a post that fails to load offers Try again", async () => {
  const fetchPost = jest.fn().mockRejectedValue(new AppError("timeout", "no response"));

  await renderScreen(<PostScreen postId="win" />, { api: { posts: { fetchPost } } });

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("a post that turns out to be unavailable leaves the loaded feed", async () => {
  let resolvePost;
  const { stores } = await renderScreen(<PostScreen postId="win" />, {
    api: { posts: { fetchPost: () => new Promise((resolve) => (resolvePost = resolve)) } },
  });
  stores.queryClient.setQueryData(FEED_QUERY_KEY, { pages: [{ items: [createWinItem({ id: "win" })] }] });

  resolvePost(null);
  await screen.findByText("This post isn’t available");

  expect(stores.queryClient.getQueryData(FEED_QUERY_KEY)).toEqual({ pages: [{ items: [] }] });
});
