import { screen } from "expo-router/testing-library";

import { enterText } from "@/__tests__/support/app/enterText";
import { advanceTime, pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { SignInCodeScreen } from "@/components/signIn/SignInCodeScreen";
import { AppError } from "@/types/appError";

const EMAIL = "maya@example.test";

async function renderCodeScreen(auth = {}) {
  return (await renderScreen(<SignInCodeScreen email={EMAIL} />, { api: { auth } })).services;
}

test("a pasted code is submitted without a tap", async () => {
  const { api } = await renderCodeScreen();

  await enterText("Sign-in code", "123 456");

  expect(api.auth.signInWithCode).toHaveBeenCalledWith(EMAIL, "123456");
});

test("input during a sign-in starts no second one", async () => {
  const { api } = await renderCodeScreen();
  await enterText("Sign-in code", "123456");

  await enterText("Sign-in code", "654321");

  expect(api.auth.signInWithCode).toHaveBeenCalledTimes(1);
});

test("a refused code is cleared", async () => {
  await renderCodeScreen({ signInWithCode: () => Promise.reject(new AppError("signInFailed", "wrong")) });

  await enterText("Sign-in code", "123456");

  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
});

test("after a timeout the same code can be submitted again", async () => {
  const signInWithCode = jest.fn().mockRejectedValue(new AppError("timeout", "slow"));
  await renderCodeScreen({ signInWithCode });
  await enterText("Sign-in code", "123456");

  await pressControl("button", "Sign in");

  expect(signInWithCode).toHaveBeenNthCalledWith(2, EMAIL, "123456");
});

test("resending is disabled during the countdown", async () => {
  await advanceTime(await renderCodeScreen(), 59_000);

  expect(screen.getByRole("button", { name: "Send a new code in 1 s" })).toBeDisabled();
});

test("a new code restarts the countdown", async () => {
  await advanceTime(await renderCodeScreen({ requestSignInCode: async () => undefined }), 60_000);

  await pressControl("button", "Send a new code");

  expect(screen.getByRole("button", { name: "Send a new code in 60 s" })).toBeOnTheScreen();
});
