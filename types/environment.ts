import { z } from "zod";

const requiredSetting = z.string("is not set").min(1, "is not set");

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSetting,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSetting,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredSetting,
  EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET: requiredSetting,
  EXPO_PUBLIC_SUPPORT_EMAIL: requiredSetting,
  EXPO_PUBLIC_PASSKEY_DOMAIN: z.string().optional(),
});
type Environment = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing setting. */
export function parseEnvironment(values: Record<keyof Environment, string | undefined>): Environment {
  const result = environmentSchema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
  throw new Error(`${problems.join("; ")}. See .env.example.`);
}
