import { selectLanNetwork } from "@/dev/launcher/network";

function selectPublicHost(addressesByInterface: Record<string, string[]>): string {
  const interfaces = Object.entries(addressesByInterface).map(([name, addresses]) => [
    name,
    addresses.map((address) => ({ address })),
  ]);
  return selectLanNetwork(Object.fromEntries(interfaces)).publicHost;
}

test("--lan chooses the private IPv4 address over loopback and IPv6", () => {
  expect(selectPublicHost({ lo0: ["127.0.0.1"], en0: ["fe80::1", "10.0.0.7"] })).toBe("10.0.0.7");
});

test("--lan prefers the range of home routers", () => {
  expect(selectPublicHost({ eth0: ["10.8.0.2"], wlan0: ["192.168.1.20"] })).toBe("192.168.1.20");
});

test("--lan skips the interfaces of containers and VPNs", () => {
  const addresses = { docker0: ["192.168.49.1"], utun3: ["10.8.0.2"], en0: ["172.20.10.4"] };

  expect(selectPublicHost(addresses)).toBe("172.20.10.4");
});

test.each(["203.0.113.9", "172.32.0.1", "169.254.10.1"])(
  "--lan refuses the non-private address %s",
  (address) => {
    expect(() => selectPublicHost({ eth0: [address] })).toThrow("no private IPv4 address");
  },
);
