import { httpsCallable } from "firebase/functions";
import type { z } from "zod";

import type { CallableContract } from "@/types/callable";

import { awaitRequest } from "./errors";
import type { FirebaseClients } from "./firebaseClients";

export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  firebase: FirebaseClients,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  const response = await awaitRequest(httpsCallable(firebase.functions, contract.name)(input));
  return contract.output.parse(response.data);
}
