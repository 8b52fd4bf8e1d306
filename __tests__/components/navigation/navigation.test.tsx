import { router, Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { TabBar } from "@/components/navigation/TabBar";
import { StackHeader } from "@/components/ui/StackHeader";

function renderRoutes(
  initialUrl: string,
  { isTimerRunning = false, unreadCount = 0, isBarHidden = false } = {},
) {
  return renderRouter(
    {
      _layout: () => <Stack screenOptions={{ headerShown: false }} />,
      "(tabs)/_layout": () => (
        <Tabs
          screenOptions={{ headerShown: false, tabBarStyle: isBarHidden ? { display: "none" } : undefined }}
          tabBar={(props) => <TabBar {...props} isTimerRunning={isTimerRunning} unreadCount={unreadCount} />}
        />
      ),
      "(tabs)/index": () => null,
      "(tabs)/messages": () => null,
      "(tabs)/practice": () => null,
      tuner: () => <StackHeader title="Tuner" />,
    },
    { initialUrl },
  );
}

test("TabBar lists the existing routes in the design's order", () => {
  renderRoutes("/");

  expect(screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)).toEqual([
    "Home",
    "Practice",
    "Messages",
  ]);
});

test("pressing a tab selects it", () => {
  renderRoutes("/");

  fireEvent.press(screen.getByRole("tab", { name: "Practice" }));

  expect(screen.getByRole("tab", { name: "Practice" })).toBeSelected();
});

test("the Practice tab announces a running timer", () => {
  renderRoutes("/", { isTimerRunning: true });

  expect(screen.getByRole("tab", { name: "Practice, timer running" })).toBeOnTheScreen();
});

test("the Messages tab announces unreadCount", () => {
  renderRoutes("/", { unreadCount: 3 });

  expect(screen.getByRole("tab", { name: "Messages, 3 unread" })).toBeOnTheScreen();
});

test("the tabBarStyle option can hide TabBar", () => {
  renderRoutes("/", { isBarHidden: true });

  expect(screen.queryAllByRole("tab")).toEqual([]);
});

test("Back returns to the previous screen", () => {
  const { getPathname } = renderRoutes("/practice");
  act(() => router.push("/tuner"));

  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(getPathname()).toBe("/practice");
});

test("Back opens Home when there is no history", () => {
  const { getPathname } = renderRoutes("/tuner");

  fireEvent.press(screen.getByRole("button", { name: "Back" }));

  expect(getPathname()).toBe("/");
});
