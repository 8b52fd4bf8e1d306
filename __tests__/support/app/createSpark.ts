import type { Spark } from "@/types/spark";

import { TEST_TODAY } from "./records";

export function createSpark(fields: Partial<Spark> = {}): Spark {
  return {
    date: TEST_TODAY,
    type: "warmup",
    title: "Slow bows, one breath each",
    body: "Eight counts per bow on each open string. Listen for an even tone at the tip.",
    minutes: 5,
    pieceId: null,
    status: "offered",
    ...fields,
  };
}
