import { Redirect, useLocalSearchParams } from "expo-router";

import { SignInCodeScreen } from "@/components/signIn/SignInCodeScreen";
import { emailSchema } from "@/types/signIn";

export default function SignInCodeRoute() {
  const { data: email } = emailSchema.safeParse(useLocalSearchParams().email);
  return email === undefined ? <Redirect href="/welcome" /> : <SignInCodeScreen email={email} />;
}
