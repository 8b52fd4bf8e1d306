import { FakePushGateway } from "@/dev/fakes/FakePushGateway";

import { FakeMonitor } from "./FakeMonitor";
import { MemoryStorage } from "./MemoryStorage";
import { createAccount, createProfile, createSettings, createTestId, TEST_NOW } from "./records";

/** `overrides`, plus a default from `createDefault(name)` for every other property that is read. */
function addDefaults(overrides, createDefault) {
  return new Proxy(
    { ...overrides },
    {
      get: (target, name) => {
        if (!(name in target) && typeof name === "string" && name !== "then")
          target[name] = createDefault(name);
        return target[name];
      },
    },
  );
}

/** A subscription that a test has not stubbed stays silent, and any other call stays pending. */
function createPendingStub(name) {
  return jest.fn(() => (/^(subscribe|on[A-Z])/.test(name) ? () => undefined : new Promise(() => undefined)));
}

function createStubModule(overrides) {
  return addDefaults(overrides, createPendingStub);
}

/** One monitor for each of the user's own documents and collections. `server.sessions.emit([...])` is a snapshot. */
function createServer(values) {
  const defaults = {
    account: createAccount(),
    profile: createProfile(),
    settings: createSettings(),
    stats: null,
    dailyTotals: {},
    sessions: [],
    pieces: [],
    pieceStats: [],
    recordings: [],
  };
  return Object.fromEntries(
    Object.entries({ ...defaults, ...values }).map(([name, value]) => [name, new FakeMonitor(value)]),
  );
}

function createUserDataStub(server) {
  const subscriptions = Object.entries(server).map(([name, monitor]) => [
    `subscribeTo${name[0].toUpperCase()}${name.slice(1)}`,
    jest.fn((...parameters) => monitor.subscribe(parameters.at(-1).onValue)),
  ]);
  return {
    ...Object.fromEntries(subscriptions),
    commitWrite: jest.fn(async () => undefined),
    reconnect: jest.fn(async () => server.account.emit(server.account.value)),
  };
}

/**
 * Services for store and screen tests. `server` holds the first snapshot of the user's own data (undefined for
 * none), `api` stubs functions by module, and `device` replaces adapters.
 */
export function createTestServices({
  server: serverValues = {},
  api = {},
  device = {},
  now = TEST_NOW,
  isOnline = true,
} = {}) {
  const server = createServer(serverValues);
  const apiModules = { ...api, userData: { ...createUserDataStub(server), ...api.userData } };
  const adapters = {
    appState: new FakeMonitor(),
    connectivity: new FakeMonitor({ isConnected: isOnline, isCellular: false }),
    datePicker: { DateField: () => null },
    haptics: { playLightImpact: jest.fn(), playSuccess: jest.fn() },
    keepAwake: { acquire: jest.fn(() => jest.fn()) },
    locale: { getTimeZone: () => "UTC", getFirstWeekday: () => 1 },
    passkeys: { isSupported: () => false },
    pushGateway: new FakePushGateway(),
    storage: new MemoryStorage(),
    createId: createTestId,
    openSettings: jest.fn(async () => undefined),
    openUrl: jest.fn(async () => undefined),
    ...device,
  };
  const clock = { now, getNow: () => clock.now };

  return {
    api: addDefaults({}, (name) => createStubModule(apiModules[name])),
    device: addDefaults(adapters, () => createStubModule({})),
    /** Assign `clock.now` to move time. */
    clock,
    supportEmail: "support@example.test",
    server,
    setOnline: (isConnected) => adapters.connectivity.emit({ isConnected, isCellular: false }),
  };
}
