import { act, fireEvent, screen } from "@testing-library/react-native";
import { screen as router } from "expo-router/testing-library";
import { Profiler } from "react";

import { createPiece, createSession } from "@/__tests__/support/app";
import { advanceTime, pressControl, returnFromBackground } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { TimerScreen } from "@/components/timer/TimerScreen";

const MINUTE_MS = 60_000;
const partita = createPiece({ title: "Partita" });

async function renderRun(setup = {}, options = {}) {
  const rendered = await renderScreen(<TimerScreen />, options);
  await act(() => rendered.stores.timer.start(setup));
  return rendered;
}

async function renderSummary(durationMin: number, options = {}) {
  const { services, stores } = await renderRun({}, options);
  returnFromBackground(services, durationMin * MINUTE_MS);
  await pressControl("button", "Reset");
  return { services, stores, getLatestSession: () => stores.practiceLog.sessions.getState()[0] };
}

describe("setup", () => {
  test("it shows the last note written for the chosen piece", async () => {
    const sessions = [
      createSession({ pieceId: partita.id, localDate: "2027-03-07", note: "Older note" }),
      createSession({ pieceId: partita.id, localDate: "2027-03-08", note: "Start at bar 17" }),
      createSession({ pieceId: partita.id, localDate: "2027-03-09" }),
    ];
    await renderScreen(<TimerScreen />, { server: { pieces: [partita], sessions } });

    await pressControl("button", "Partita");

    expect(screen.getByText("Start at bar 17")).toBeOnTheScreen();
  });

  test("choosing a piece keeps the typed goal", async () => {
    await renderScreen(<TimerScreen />, { server: { pieces: [partita] } });
    fireEvent.changeText(screen.getByLabelText("Goal"), "Even sixteenths");

    await pressControl("button", "Partita");

    expect(screen.getByLabelText("Goal")).toHaveDisplayValue("Even sixteenths");
  });

  test("a run starts without a piece that was deleted after it was chosen", async () => {
    const { stores } = await renderScreen(<TimerScreen />, { server: { pieces: [partita] } });
    await pressControl("button", "Partita");
    await act(() => stores.practiceLog.deleteRecord("pieces", partita.id));

    await pressControl("button", "Start");

    expect(stores.timer.getState().setup.pieceId).toBeNull();
  });

  test("a prefill replaces the fields", async () => {
    const { stores } = await renderScreen(<TimerScreen />);

    await act(() => stores.timer.prefillSetup({ goal: "Long tones", targetMin: 5 }));

    expect(screen.getByLabelText("Goal")).toHaveDisplayValue("Long tones");
    expect(screen.getByLabelText("Target in minutes")).toHaveDisplayValue("5");
  });

  test("the custom target stays open while its text equals a preset", async () => {
    await renderScreen(<TimerScreen />);
    await pressControl("radio", "Other");

    fireEvent.changeText(screen.getByLabelText("Target in minutes"), "10");

    expect(screen.getByLabelText("Target in minutes")).toHaveDisplayValue("10");
  });

  test("an invalid target shows an error instead of starting", async () => {
    await renderScreen(<TimerScreen />);
    await pressControl("radio", "Other");
    fireEvent.changeText(screen.getByLabelText("Target in minutes"), "0");

    await pressControl("button", "Start");

    expect(screen.getByText(/from 1 to 600/)).toBeOnTheScreen();
  });
});

describe("a run", () => {
  test("each second commits once and re-renders only the clock", async () => {
    const onRender = jest.fn();
    const { services, stores } = await renderScreen(
      <Profiler id="timer" onRender={onRender}>
        <TimerScreen />
      </Profiler>,
    );
    await act(() => stores.timer.start({ goal: "Scales" }));
    await advanceTime(services, 1000);
    // A component that renders again gives its host elements new props objects.
    const listPropsOutsideClock = () =>
      ["Free practice", "Scales", "Reset", "Pause", "Next piece", "Tuner"].map(
        (text) => screen.getByText(text).props,
      );
    const initialProps = listPropsOutsideClock();
    onRender.mockClear();

    for (let tickCount = 0; tickCount < 3; tickCount++) await advanceTime(services, 1000);

    expect(screen.getByText("00:04")).toBeOnTheScreen();
    expect(onRender).toHaveBeenCalledTimes(3);
    expect(listPropsOutsideClock().filter((props) => !initialProps.includes(props))).toEqual([]);
  });

  test("the digits advance a full second after a start between two clock seconds", async () => {
    const { services } = await renderRun({}, { now: new Date("2027-03-10T12:00:00.700Z") });

    await advanceTime(services, 999);
    expect(screen.getByText("00:00")).toBeOnTheScreen();
    await advanceTime(services, 1);
    expect(screen.getByText("00:01")).toBeOnTheScreen();
  });

  test("the clock stands still while paused", async () => {
    const { services } = await renderRun();
    returnFromBackground(services, MINUTE_MS);

    await pressControl("button", "Pause");
    returnFromBackground(services, MINUTE_MS);

    expect(screen.getByText("01:00")).toBeOnTheScreen();
  });

  test("reaching the target gives one cue and the timer continues", async () => {
    const { services } = await renderRun({ targetMin: 10 });

    returnFromBackground(services, 10 * MINUTE_MS);
    await advanceTime(services, 1000);

    expect(screen.getByText("Target reached")).toBeOnTheScreen();
    expect(screen.getByText("10:01")).toBeOnTheScreen();
    expect(services.device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test("the screen stays awake until the timer is paused", async () => {
    const release = jest.fn();
    await renderRun({}, { device: { keepAwake: { acquire: () => release } } });
    expect(release).not.toHaveBeenCalled();

    await pressControl("button", "Pause");

    expect(release).toHaveBeenCalledTimes(1);
  });

  test("Next piece starts the chosen piece without a summary", async () => {
    const { services } = await renderRun({}, { server: { pieces: [partita] } });
    returnFromBackground(services, 5 * MINUTE_MS);

    await pressControl("button", "Next piece");
    await pressControl("radio", /Partita/);

    expect(screen.getByText("00:00")).toBeOnTheScreen();
    expect(screen.queryByText(/, saved/)).toBeNull();
  });
});

describe("the summary", () => {
  test("offline, it opens with the new badge", async () => {
    await renderSummary(3, { isOnline: false });

    expect(screen.getByText("First session")).toBeOnTheScreen();
  });

  test("it opens while the server has not answered", async () => {
    await renderSummary(3, { api: { userData: { commitWrite: () => new Promise(() => undefined) } } });

    expect(screen.getByText("3 minutes, saved")).toBeOnTheScreen();
  });

  test("it does not announce a badge that an earlier session earned", async () => {
    await renderSummary(3, { server: { sessions: [createSession()] } });

    expect(screen.queryByText("New badge")).toBeNull();
  });

  test("dismissing it saves the note and the mood", async () => {
    const { getLatestSession } = await renderSummary(3);
    await pressControl("radio", "Good");
    fireEvent.changeText(screen.getByLabelText("Note"), " Slower next time ");

    await pressControl("button", "Close");

    expect(getLatestSession()).toMatchObject({ note: "Slower next time", mood: 4 });
  });

  test("the note is saved after a pause in typing, while it is still open", async () => {
    const { services, getLatestSession } = await renderSummary(3);
    fireEvent.changeText(screen.getByLabelText("Note"), "Slower next time");

    await advanceTime(services, 2000);

    expect(getLatestSession().note).toBe("Slower next time");
  });

  test("the mood is saved when the user leaves the app", async () => {
    const { services, getLatestSession } = await renderSummary(3);
    await pressControl("radio", "Good");

    act(() => services.device.appState.emit(false));
    await advanceTime(services, 0);

    expect(getLatestSession().mood).toBe(4);
  });

  test("a partly typed correction is not saved", async () => {
    const { services, getLatestSession } = await renderSummary(200);
    fireEvent.changeText(screen.getByLabelText("Minutes played"), "4");

    await advanceTime(services, 2000);

    expect(getLatestSession().durationSec).toBe(12_000);
  });

  test("Done clears it once the sheet has closed", async () => {
    const { services, stores } = await renderSummary(3);

    await pressControl("button", "Done");
    await advanceTime(services, 1000);

    expect(stores.timer.getState().series.sessionIds).toEqual([]);
  });

  test("Share a win saves the note before it opens the composer", async () => {
    const { services, getLatestSession } = await renderSummary(3);
    fireEvent.changeText(screen.getByLabelText("Note"), "First clean run");

    await pressControl("button", "Share a win");
    await advanceTime(services, 1000);

    expect(getLatestSession().note).toBe("First clean run");
    expect(router).toHavePathname("/posts/new");
  });

  test("a note over the limit keeps it open with an error", async () => {
    const { services } = await renderSummary(3);
    fireEvent.changeText(screen.getByLabelText("Note"), "a".repeat(1001));

    await pressControl("button", "Done");
    await advanceTime(services, 1000);

    expect(screen.getByText(/1,000 characters or fewer/)).toBeOnTheScreen();
  });

  test("a run over 3 hours can be corrected", async () => {
    const { getLatestSession } = await renderSummary(200);
    fireEvent.changeText(screen.getByLabelText("Minutes played"), "45");

    await pressControl("button", "Done");

    expect(getLatestSession().durationSec).toBe(2700);
  });

  test("a run that started before 04:00 can count for yesterday", async () => {
    const { getLatestSession } = await renderSummary(30, { now: new Date("2027-03-10T00:20Z") });

    await pressControl("button", "Count this for yesterday");

    expect(getLatestSession()).toMatchObject({ localDate: "2027-03-09", source: "manual" });
  });

  test("a daytime run offers neither a correction nor a move", async () => {
    await renderSummary(30);

    expect(screen.queryByText(/long one|for yesterday/)).toBeNull();
  });
});
