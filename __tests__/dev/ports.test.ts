import { once } from "node:events";
import { createServer } from "node:net";

import { checkPortsAreFree } from "@/dev/launcher/prerequisites";
import { getPorts } from "@/dev/ports";
import { LOOPBACK_HOST } from "@/dev/project";

test("two checkouts whose offsets differ by 20 share no port", () => {
  const ports = [...Object.values(getPorts(0)), ...Object.values(getPorts(20))];

  expect(new Set(ports).size).toBe(ports.length);
});

test.each([-1, 1.5, 10_001, Number.NaN])("getPorts rejects the offset %d", (portOffset) => {
  expect(() => getPorts(portOffset)).toThrow("PORT_OFFSET must be an integer");
});

test("checkPortsAreFree names a busy port and its service", async () => {
  const server = createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, "listening");
  const { port } = server.address();

  await expect(checkPortsAreFree({ auth: port })).rejects.toThrow(`Port ${port} (auth) is in use`);
  server.close();
});
