import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";

import { List } from "@/components/ui/List";
import { Text } from "@/components/ui/Text";

function renderList(props: Partial<ComponentProps<typeof List<string>>>) {
  render(
    <List
      items={[]}
      getKey={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      emptyState={<Text>No pieces yet</Text>}
      onRetry={jest.fn()}
      {...props}
    />,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the first load shows the skeleton", () => {
  renderList({ isLoading: true });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("a loaded list without items shows emptyState", () => {
  renderList({});

  expect(screen.getByText("No pieces yet")).toBeOnTheScreen();
});

test.each([
  ["first", []],
  ["later", ["Scales"]],
])("a failed %s page can be retried", (_page, items) => {
  const onRetry = jest.fn();
  renderList({ items, errorMessage: "Couldn’t load", onRetry });

  fireEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

test("a failed later page keeps the loaded rows", () => {
  renderList({ items: ["Scales"], errorMessage: "Couldn’t load" });

  expect(screen.getByText("Scales")).toBeOnTheScreen();
});

test("reaching the last row requests the next page", () => {
  const onLoadMore = jest.fn();
  renderList({ items: ["Scales"], onLoadMore });

  fireEvent(screen.getByText("Scales"), "endReached");

  expect(onLoadMore).toHaveBeenCalled();
});

test("an error suspends paging", () => {
  const onLoadMore = jest.fn();
  renderList({ items: ["Scales"], errorMessage: "Couldn’t load", onLoadMore });

  fireEvent(screen.getByText("Scales"), "endReached");

  expect(onLoadMore).not.toHaveBeenCalled();
});
