import { screen } from "expo-router/testing-library";

import { createSettings, TEST_UID } from "@/__tests__/support/app";
import { enterText } from "@/__tests__/support/app/enterText";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { OnboardingGate } from "@/components/onboarding/OnboardingGate";
import { AppError } from "@/types/appError";

function renderOnboarding({ profiles = {}, ...options } = {}) {
  return renderScreen(<OnboardingGate />, {
    server: { profile: null, settings: null },
    api: { profiles: { isHandleAvailable: async () => true, ...profiles } },
    ...options,
  });
}

async function completeIdentityStep() {
  await enterText("Name", "Maya Okafor");
  await pressControl("button", "Continue");
}

async function advanceToLastStep() {
  await completeIdentityStep();
  await pressControl("checkbox", "Cello");
  await pressControl("radio", /Advanced/);
  await pressControl("button", "Continue");
  await pressControl("checkbox", /Theory/);
  await pressControl("button", "Continue");
}

test("the handle follows the name", async () => {
  await renderOnboarding();

  await enterText("Name", "Inês");
  await enterText("Name", "Inês Carvalho");

  expect(screen.getByLabelText("Handle")).toHaveDisplayValue("ines_carvalho");
});

test("an edited handle no longer follows the name", async () => {
  await renderOnboarding();
  await enterText("Handle", "cellist");

  await enterText("Name", "Maya");

  expect(screen.getByLabelText("Handle")).toHaveDisplayValue("cellist");
});

test("a name's error clears as it is corrected", async () => {
  await renderOnboarding();
  await pressControl("button", "Continue");

  await enterText("Name", "Maya");

  expect(screen.queryByRole("alert")).toBeNull();
});

test("a taken handle keeps the user on the first step", async () => {
  await renderOnboarding({ profiles: { isHandleAvailable: async () => false } });

  await completeIdentityStep();

  expect(screen.getByText("That handle is taken.")).toBeOnTheScreen();
});

test("the second step needs an instrument and a level", async () => {
  await renderOnboarding();
  await completeIdentityStep();

  await pressControl("button", "Continue");

  expect(screen.getByText("Pick at least one instrument.")).toBeOnTheScreen();
  expect(screen.getByText("Pick your level.")).toBeOnTheScreen();
});

test("an instrument found by search stays visible once picked", async () => {
  await renderOnboarding();
  await completeIdentityStep();
  await enterText("Search instruments", "gamba");

  await pressControl("checkbox", "Viola da gamba");

  expect(screen.getByRole("checkbox", { name: "Viola da gamba" })).toBeChecked();
});

test("going back keeps the answers", async () => {
  await renderOnboarding();
  await completeIdentityStep();

  await pressControl("button", "Back");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maya Okafor");
});

test("finishing saves every answer, with the device's time zone", async () => {
  const { services } = await renderOnboarding({ device: { locale: { getTimeZone: () => "Asia/Tokyo" } } });
  await advanceToLastStep();

  await pressControl("button", "Not now");

  expect(services.api.profiles.createProfile).toHaveBeenCalledWith(
    TEST_UID,
    { displayName: "Maya Okafor", handle: "maya_okafor", instruments: ["cello"], level: "advanced" },
    createSettings({ timeZone: "Asia/Tokyo", sparkInterests: ["theory"] }),
  );
});

test("a denied notification permission still finishes", async () => {
  const { services } = await renderOnboarding();
  services.device.pushGateway.promptResult = "denied";
  await advanceToLastStep();

  await pressControl("button", "Allow notifications");

  expect(services.api.profiles.createProfile).toHaveBeenCalledTimes(1);
});

test("a handle that was taken in the meantime returns to its field", async () => {
  await renderOnboarding({
    profiles: { createProfile: () => Promise.reject(new AppError("handleTaken", "taken")) },
  });
  await advanceToLastStep();

  await pressControl("button", "Not now");

  expect(screen.getByText("That handle is taken.")).toBeOnTheScreen();
});

test("offline, finishing asks for a connection", async () => {
  await renderOnboarding({ isOnline: false });
  await advanceToLastStep();

  await pressControl("button", "Not now");

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
});
