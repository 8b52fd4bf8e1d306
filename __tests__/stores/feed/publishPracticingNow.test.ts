import { createSettings, createTestServices, createTestStores, flushPromises } from "@/__tests__/support/app";
import { AppError } from "@/types/appError";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["setImmediate"] }));
afterEach(() => jest.useRealTimers());

async function createFixture(server = {}) {
  const updatePracticingNow = jest.fn().mockResolvedValue(null);
  const services = createTestServices({ server, api: { feed: { updatePracticingNow } } });
  const stores = await createTestStores(services);

  async function listPublishedRuns() {
    await flushPromises();
    return updatePracticingNow.mock.calls.map(([run]) => run);
  }

  async function advanceSeconds(seconds: number): Promise<void> {
    services.clock.now = new Date(services.clock.now.getTime() + seconds * 1000);
    await jest.advanceTimersByTimeAsync(seconds * 1000);
  }

  return { ...stores, services, updatePracticingNow, listPublishedRuns, advanceSeconds };
}

test("a launch without a run sends nothing", async () => {
  const { listPublishedRuns } = await createFixture();

  expect(await listPublishedRuns()).toEqual([]);
});

test("a run sends its start, pause and end, and nothing in between", async () => {
  const { timer, listPublishedRuns, advanceSeconds } = await createFixture();

  for (const action of [timer.start, timer.pause, timer.reset]) {
    await action();
    await flushPromises();
    await advanceSeconds(600);
  }

  expect(await listPublishedRuns()).toMatchObject([
    { elapsedSec: 0, paused: false },
    { elapsedSec: 600, paused: true },
    null,
  ]);
});

test("a run that starts offline is sent on reconnect, with its elapsed time", async () => {
  const { services, timer, listPublishedRuns, advanceSeconds } = await createFixture();
  services.setOnline(false);
  await timer.start();
  await advanceSeconds(90);

  services.setOnline(true);

  expect(await listPublishedRuns()).toMatchObject([{ elapsedSec: 90 }]);
});

test("a failed request is retried", async () => {
  const { timer, updatePracticingNow, listPublishedRuns, advanceSeconds } = await createFixture();
  updatePracticingNow.mockRejectedValueOnce(new AppError("timeout", "no response"));
  await timer.start();
  await flushPromises();

  await advanceSeconds(60);

  expect(await listPublishedRuns()).toHaveLength(2);
});

test("nothing is sent while sharesActivity is off", async () => {
  const { timer, listPublishedRuns } = await createFixture({
    settings: createSettings({ sharesActivity: false }),
  });

  await timer.start();

  expect(await listPublishedRuns()).toEqual([]);
});

test("withdrawPracticingNow ends the item of a running timer", async () => {
  const { timer, feed, listPublishedRuns } = await createFixture();
  await timer.start();

  await feed.withdrawPracticingNow();

  expect((await listPublishedRuns()).at(-1)).toBeNull();
});
