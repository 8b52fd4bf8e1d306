import { screen } from "expo-router/testing-library";

import { enterText } from "@/__tests__/support/app/enterText";
import { pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { WelcomeScreen } from "@/components/signIn/WelcomeScreen";
import { AppError } from "@/types/appError";

async function requestCode(email: string, requestSignInCode = jest.fn(async () => undefined)) {
  await renderScreen(<WelcomeScreen />, { api: { auth: { requestSignInCode } } });
  await enterText("Email", email);
  await pressControl("button", "Email me a code");
  return requestSignInCode;
}

async function signInWithPasskey(getAssertion) {
  await renderScreen(<WelcomeScreen />, {
    api: { passkeys: { startSignIn: async () => ({ challenge: "challenge" }) } },
    device: { passkeys: { isSupported: () => true, getAssertion } },
  });
  await pressControl("button", "Use a passkey");
}

test("a sent code opens the code screen with the normalized address", async () => {
  await requestCode(" Maya@Example.test ");

  expect(screen).toHavePathnameWithParams("/welcome/code?email=maya%40example.test");
});

test("an invalid address is explained at its field", async () => {
  await requestCode("maya");

  expect(screen.getByRole("alert")).toHaveTextContent(/Enter an email address/);
});

test.each(["offline", "timeout", "unknown"])("the reason %s shows the sign-in error", async (reason) => {
  await requestCode("maya@example.test", jest.fn().mockRejectedValue(new AppError(reason, reason)));

  expect(screen.getByText("Couldn’t sign in, try again")).toBeOnTheScreen();
});

test("at the send limit the user can enter an earlier code", async () => {
  await requestCode("maya@example.test", jest.fn().mockRejectedValue(new AppError("rateLimited", "limit")));

  await pressControl("button", "Enter code");

  expect(screen).toHavePathname("/welcome/code");
});

test("the passkey button is hidden without support", async () => {
  await renderScreen(<WelcomeScreen />);

  expect(screen.queryByRole("button", { name: "Use a passkey" })).toBeNull();
});

test("a dismissed passkey sheet is not an error", async () => {
  await signInWithPasskey(async () => null);

  expect(screen.queryByText("Couldn’t sign in, try again")).toBeNull();
});

test("a failed passkey points to the email code", async () => {
  await signInWithPasskey(() => Promise.reject(new AppError("signInFailed", "NoCredentials")));

  expect(screen.getByText("You can also sign in with an email code.")).toBeOnTheScreen();
});
