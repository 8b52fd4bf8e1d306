export { SignInLayout as default } from "@/components/signIn/SignInLayout";

// The code screen always has Welcome beneath it.
export const unstable_settings = { anchor: "index" };
