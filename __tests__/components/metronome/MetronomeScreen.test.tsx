import { act, screen } from "@testing-library/react-native";

import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { createTestAudio } from "@/__tests__/support/audio/createTestAudio";
import { MetronomeScreen } from "@/components/metronome/MetronomeScreen";

afterEach(() => jest.restoreAllMocks());

async function renderMetronome(driverState = {}) {
  const { driver, device } = createTestAudio(driverState);
  return { driver, ...(await renderScreen(<MetronomeScreen />, { device })) };
}

/** Plays a speed-up from 72 to 132 BPM in one minute, up to the first bar after its midpoint. */
async function renderHalfwaySpeedUp(): Promise<void> {
  const { driver, stores } = await renderMetronome();
  const speedUp = { isEnabled: true, targetBpm: 132, durationMin: 1 };
  act(() => stores.tools.metronome.updateSettings({ beatsPerBar: 1, speedUp }));
  await pressControl("button", "Start");
  driver.setPositionSec(30.6);
  act(() => jest.advanceTimersByTime(1000));
}

test("two taps half a second apart set 120 BPM", async () => {
  const { services } = await renderMetronome();

  await pressControl("button", "Tap tempo");
  services.clock.now = new Date(services.clock.now.getTime() + 500);
  await pressControl("button", "Tap tempo");

  expect(screen.getByLabelText("120 BPM, Allegro")).toBeOnTheScreen();
});

test("the dial shows the tempo that a speed-up has reached", async () => {
  await renderHalfwaySpeedUp();

  expect(screen.getByText("102")).toBeOnTheScreen();
});

test("a step during a speed-up starts from the displayed tempo", async () => {
  await renderHalfwaySpeedUp();

  await pressControl("button", "Decrease tempo");

  expect(screen.getByText("101")).toBeOnTheScreen();
});

test("a click that cannot play is explained", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  await renderMetronome({ error: new Error("disk is full") });

  await pressControl("button", "Start");

  expect(screen.getByText(/^Couldn’t play the click/)).toBeOnTheScreen();
});
