import KeyRound from "lucide-react-native/icons/key-round";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { useWelcome } from "@/hooks/signIn/useWelcome";

import { LegalNotice } from "./LegalNotice";
import { SignInError } from "./SignInError";
import { WelcomeHero } from "./WelcomeHero";

function SignInForm() {
  const welcome = useWelcome();
  const requestCode = () => void welcome.requestCode();

  return (
    <>
      <FormTextField
        control={welcome.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={requestCode}
      />
      {welcome.isSendLimitReached ? (
        <Banner
          message="Too many codes for now. Use your latest one, or try again soon."
          action={{ label: "Enter code", onPress: () => void welcome.enterExistingCode() }}
        />
      ) : (
        welcome.error && (
          <SignInError error={welcome.error} refusalHint="You can also sign in with an email code." />
        )
      )}
      <Button
        label="Email me a code"
        isLoading={welcome.isSendingCode}
        isDisabled={welcome.isUsingPasskey}
        onPress={requestCode}
      />
      {welcome.isPasskeySupported && (
        <Button
          variant="secondary"
          icon={KeyRound}
          label="Use a passkey"
          isLoading={welcome.isUsingPasskey}
          isDisabled={welcome.isSendingCode}
          onPress={welcome.signInWithPasskey}
        />
      )}
      <LegalNotice />
    </>
  );
}

export function WelcomeScreen() {
  return (
    <Screen footer={<SignInForm />}>
      <WelcomeHero />
    </Screen>
  );
}
