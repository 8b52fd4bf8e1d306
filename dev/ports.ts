// Below the ephemeral range (32768 and up) and clear of the defaults of other Firebase and Expo projects.
const FIRST_PORT = 19_400;
const MAX_PORT_OFFSET = 10_000;

export type Ports = ReturnType<typeof getPorts>;

/** Every port of one checkout lies in a block of 20, so offsets that differ by 20 or more never collide. */
export function getPorts(portOffset: number) {
  if (!Number.isInteger(portOffset) || portOffset < 0 || portOffset > MAX_PORT_OFFSET) {
    throw new RangeError(
      `PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, received ${portOffset}`,
    );
  }
  const firstPort = FIRST_PORT + portOffset;
  return {
    app: firstPort,
    auth: firstPort + 1,
    firestore: firstPort + 2,
    functions: firstPort + 3,
    storage: firstPort + 4,
    smtp: firstPort + 5,
    inbox: firstPort + 6,
    firestoreWebsocket: firstPort + 7,
    hub: firstPort + 8,
    logging: firstPort + 9,
    eventarc: firstPort + 10,
    tasks: firstPort + 11,
    inspector: firstPort + 12,
    // Nothing listens here: the Admin SDK's metadata requests are pointed at it so that they fail on loopback.
    metadata: firstPort + 13,
  };
}
