import { act, screen } from "@testing-library/react-native";

import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { createTestAudio } from "@/__tests__/support/audio/createTestAudio";
import { TunerScreen } from "@/components/tuner/TunerScreen";

afterEach(() => jest.restoreAllMocks());

async function renderTuner(driverState = {}) {
  const audio = createTestAudio(driverState);
  return { ...audio, ...(await renderScreen(<TunerScreen />, { device: audio.device })) };
}

test("440 Hz with A4 = 442 Hz reads 8 cents flat", async () => {
  const { playTone } = await renderTuner();
  await pressControl("button", "Increase Reference A4");
  await pressControl("button", "Increase Reference A4");

  act(() => playTone(440));

  expect(screen.getByText("−8 cents · 440.0 Hz")).toBeOnTheScreen();
});

test.each([
  ["Concert pitch", "B flat 3"],
  ["Instrument in B flat", "C 4"],
])("with %s, 233.08 Hz reads %s at 233.1 Hz", async (transposition, expectedNote) => {
  const { playTone } = await renderTuner();
  await pressControl("radio", transposition);

  act(() => playTone(233.08));

  expect(screen.getByRole("img", { name: expectedNote })).toBeOnTheScreen();
  expect(screen.getByText("0 cents · 233.1 Hz")).toBeOnTheScreen();
});

test("the denied state opens the system settings", async () => {
  const { services } = await renderTuner({ permission: "denied" });

  await pressControl("button", "Open settings");

  expect(services.device.openSettings).toHaveBeenCalled();
});

test("the drone plays without the microphone permission", async () => {
  const { driver } = await renderTuner({ permission: "denied" });

  await pressControl("button", "Play a drone");

  expect(driver.soundingTitles).toEqual(["Drone"]);
});

test("Try again starts listening once the microphone is free", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { driver } = await renderTuner({ error: new Error("microphone is busy") });
  driver.error = null;

  await pressControl("button", "Try again");

  expect(screen.getByText("Listening…")).toBeOnTheScreen();
});

test("a drone that cannot play is explained", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { driver } = await renderTuner();
  driver.error = new Error("disk is full");

  await pressControl("button", "Play a drone");

  expect(screen.getByText("Couldn’t play the drone")).toBeOnTheScreen();
});
