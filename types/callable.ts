import type { z } from "zod";

/** The contract of one callable function. The app calls through it and the server implements it. */
export interface CallableContract<Input extends z.ZodType, Output extends z.ZodType> {
  /** The deployed name, which is the function's key in createFunctions. */
  name: string;
  input: Input;
  /** `z.null()` for a callable without a result. */
  output: Output;
}
