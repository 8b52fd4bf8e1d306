import { ShutdownStack } from "@/dev/launcher/ShutdownStack";

test("services stop in the reverse order of their start", async () => {
  const shutdown = new ShutdownStack();
  const stoppedNames: string[] = [];
  shutdown.add(() => void stoppedNames.push("emulators"));
  shutdown.add(() => void stoppedNames.push("metro"));

  await shutdown.stopAll();

  expect(stoppedNames).toEqual(["metro", "emulators"]);
});

test("a second signal stops no service again", async () => {
  const shutdown = new ShutdownStack();
  const stopService = jest.fn();
  shutdown.add(stopService);

  await Promise.all([shutdown.stopAll(), shutdown.stopAll()]);

  expect(stopService).toHaveBeenCalledTimes(1);
});

test("a service that fails to stop does not keep the others running", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined);
  const shutdown = new ShutdownStack();
  const stopService = jest.fn();
  shutdown.add(stopService);
  shutdown.add(() => Promise.reject(new Error("stop failed")));

  await shutdown.stopAll();

  expect(stopService).toHaveBeenCalled();
});
