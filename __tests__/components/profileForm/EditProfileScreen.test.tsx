import { screen } from "expo-router/testing-library";

import { enterText } from "@/__tests__/support/app/enterText";
import { advanceTime, pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { EditProfileScreen } from "@/components/profileForm/EditProfileScreen";
import { AppError } from "@/types/appError";

test("Save is disabled until something changes", async () => {
  await renderScreen(<EditProfileScreen />);

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("the current handle is not checked", async () => {
  const { services } = await renderScreen(<EditProfileScreen />);

  await enterText("Handle", "@Maya");
  await advanceTime(services, 1000);

  expect(services.api.profiles.isHandleAvailable).not.toHaveBeenCalled();
});

test("a new handle is checked after a pause in typing", async () => {
  const isHandleAvailable = jest.fn(async () => true);
  const { services } = await renderScreen(<EditProfileScreen />, {
    api: { profiles: { isHandleAvailable } },
  });
  await enterText("Handle", "cell");
  await enterText("Handle", "cellist");

  await advanceTime(services, 1000);

  expect(isHandleAvailable.mock.calls).toEqual([["cellist"]]);
});

test("a save leaves the screen without a question", async () => {
  await renderScreen(<EditProfileScreen />, { api: { profiles: { updateProfile: async () => undefined } } });
  await enterText("Name", "Maya L.");

  await pressControl("button", "Save");

  expect(screen).toHavePathname("/profile");
});

test("a failed save keeps the input", async () => {
  const updateProfile = () => Promise.reject(new AppError("timeout", "slow"));
  await renderScreen(<EditProfileScreen />, { api: { profiles: { updateProfile } } });
  await enterText("Name", "Maya L.");

  await pressControl("button", "Save");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maya L.");
});

test("leaving with unsaved input asks first", async () => {
  await renderScreen(<EditProfileScreen />);
  await enterText("Name", "Maya L.");

  await pressControl("button", "Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
