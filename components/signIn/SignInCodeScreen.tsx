import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useSignInCode } from "@/hooks/signIn/useSignInCode";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from "@/types/signIn";

import { CodeField } from "./CodeField";
import { ResendButton } from "./ResendButton";
import { SignInError } from "./SignInError";

export function SignInCodeScreen({ email }: { email: string }) {
  const signIn = useSignInCode(email);

  return (
    <Screen
      gap="lg"
      header={<StackHeader />}
      footer={
        <Button
          label="Sign in"
          isLoading={signIn.isSigningIn}
          isDisabled={!signIn.isComplete}
          onPress={signIn.submitCode}
        />
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          Check your email
        </Text>
        <Text tone="muted">
          Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to <Text variant="bodyStrong">{email}</Text>
        </Text>
      </Column>
      <CodeField code={signIn.code} isInvalid={signIn.error !== null} onChangeText={signIn.changeCode} />
      {signIn.error ? (
        <SignInError
          error={signIn.error}
          refusalHint="Check the code in your latest email, or send a new one."
        />
      ) : (
        <FieldMessage
          hint={`It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes. Not there? Check your spam.`}
        />
      )}
      <Column align="start">
        <ResendButton sentAt={signIn.sentAt} isLoading={signIn.isResending} onPress={signIn.resendCode} />
      </Column>
    </Screen>
  );
}
