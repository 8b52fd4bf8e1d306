import {
  createSession,
  createTestServices,
  createTestStores,
  flushPromises,
  TEST_TODAY,
  TEST_UID,
} from "@/__tests__/support/app";
import { createSpark } from "@/__tests__/support/app/createSpark";
import { AppError } from "@/types/appError";

const SPARK = createSpark();

async function createFixture({ isOnline = true } = {}) {
  const saveSpark = jest.fn(async (_uid, spark) => spark);
  const swapSpark = jest.fn(async () => createSpark({ title: "Let it ring" }));
  const services = createTestServices({ isOnline, api: { sparks: { saveSpark, swapSpark } } });
  return { services, saveSpark, stores: await createTestStores(services) };
}

function listSparks(stores) {
  return stores.spark.getState().map(({ spark }) => spark);
}

afterEach(() => jest.useRealTimers());

test("a status that was set offline reaches the server after a restart and a reconnect", async () => {
  const { services, stores, saveSpark } = await createFixture({ isOnline: false });
  await stores.spark.setStatus(SPARK, "accepted");

  await createTestStores(services);
  services.setOnline(true);
  await flushPromises();

  expect(saveSpark.mock.calls).toEqual([[TEST_UID, { ...SPARK, status: "accepted" }]]);
});

test("a failed save is retried", async () => {
  jest.useFakeTimers({ doNotFake: ["setImmediate"] });
  const { stores, saveSpark } = await createFixture();
  saveSpark.mockRejectedValueOnce(new AppError("timeout", "request exceeded timeoutMs"));

  await stores.spark.setStatus(SPARK, "dismissed");
  await flushPromises();
  await jest.runOnlyPendingTimersAsync();

  expect(saveSpark).toHaveBeenCalledTimes(2);
});

test("a server snapshot does not undo a pending status", async () => {
  const { stores } = await createFixture({ isOnline: false });
  await stores.spark.setStatus(SPARK, "dismissed");

  await stores.spark.applyServerSpark(SPARK);

  expect(listSparks(stores)).toMatchObject([{ status: "dismissed" }]);
});

test("a session from an accepted Spark completes it", async () => {
  const { stores } = await createFixture({ isOnline: false });
  await stores.spark.setStatus(SPARK, "accepted");

  await stores.practiceLog.saveSession(createSession({ sparkId: TEST_TODAY }));
  await flushPromises();

  expect(listSparks(stores)).toMatchObject([{ status: "done" }]);
});

test("a session without a sparkId completes nothing", async () => {
  const { stores } = await createFixture();
  await stores.spark.setStatus(SPARK, "accepted");

  await stores.practiceLog.saveSession(createSession());
  await flushPromises();

  expect(listSparks(stores)).toMatchObject([{ status: "accepted" }]);
});

test("a session that ends after midnight completes the previous date's Spark", async () => {
  const { stores } = await createFixture();
  await stores.spark.setStatus(SPARK, "accepted");
  await stores.spark.applyServerSpark(createSpark({ date: "2027-03-11" }));

  await stores.practiceLog.saveSession(createSession({ sparkId: TEST_TODAY }));
  await flushPromises();

  expect(listSparks(stores)).toContainEqual({ ...SPARK, status: "done" });
});

test("a swap replaces the Spark and its status", async () => {
  const { stores } = await createFixture();
  await stores.spark.setStatus(SPARK, "accepted");

  await stores.spark.swapSpark();

  expect(listSparks(stores)).toMatchObject([{ title: "Let it ring", status: "offered" }]);
});

test("only the two latest synced Sparks are kept", async () => {
  const { stores } = await createFixture();

  for (const date of ["2027-03-08", "2027-03-09", "2027-03-10"])
    await stores.spark.applyServerSpark(createSpark({ date }));

  expect(listSparks(stores).map(({ date }) => date)).toEqual(["2027-03-10", "2027-03-09"]);
});
