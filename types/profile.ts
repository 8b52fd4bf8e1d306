import { z } from "zod";

import { idSchema } from "./common";
import { instrumentIdSchema } from "./instrument";
import { createTextSchema } from "./text";

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_INSTRUMENT_COUNT = 8;

export const LEVELS = ["beginner", "intermediate", "advanced", "professional"] as const;
export type Level = (typeof LEVELS)[number];

/** profiles/{id}, where `id` is the uid. Every user who is not blocked can read it. */
export const profileSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  /** The file name under avatars/{uid}/ in Storage. It is not a URL, so no user can make the app load one. */
  avatarFileId: idSchema.nullable(),
  instruments: z.array(instrumentIdSchema),
  level: z.enum(LEVELS),
});
export type Profile = z.infer<typeof profileSchema>;

export const MAX_HANDLE_LENGTH = 20;

/** Names that could pass for staff, and the form __name__, which Firestore refuses as a document id. */
const RESERVED_HANDLE_PATTERN = /^(sostenuto.*|admin|moderator|support|__.*__)$/;

export const handleInputSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ""))
  .regex(/^[a-z0-9_]*$/, "Use only letters a–z, numbers and underscores.")
  .min(3, "Use at least 3 characters.")
  .max(MAX_HANDLE_LENGTH, `Keep it to ${MAX_HANDLE_LENGTH} characters or fewer.`)
  .refine((handle) => !RESERVED_HANDLE_PATTERN.test(handle), "That handle isn’t available.");

export const profileInputSchema = z.object({
  handle: handleInputSchema,
  displayName: createTextSchema({ min: 2, max: MAX_DISPLAY_NAME_LENGTH }),
  instruments: z
    .array(instrumentIdSchema)
    .min(1, "Pick at least one instrument.")
    .max(MAX_INSTRUMENT_COUNT, `Pick up to ${MAX_INSTRUMENT_COUNT} instruments.`),
  level: z.enum(LEVELS, "Pick your level."),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** The caller's own handle counts as available. */
export const checkHandleAvailabilityContract = {
  name: "checkHandleAvailability",
  input: z.object({ handle: handleInputSchema }),
  output: z.object({ isAvailable: z.boolean() }),
};
