import { screen } from "expo-router/testing-library";

import { advanceTime, pressControl } from "@/__tests__/support/app/interactions";
import { renderScreen } from "@/__tests__/support/app/renderScreen";
import { PasskeysScreen } from "@/components/settings/PasskeysScreen";
import { AppError } from "@/types/appError";

const PASSKEY = { id: "a", providerName: "Apple Passwords", createdAt: 0, lastUsedAt: null };

async function renderPasskeys(passkeys) {
  const { services } = await renderScreen(<PasskeysScreen />, {
    api: { passkeys: { listPasskeys: async () => [], ...passkeys } },
    device: { passkeys: { isSupported: () => true, createCredential: async () => null } },
  });
  await advanceTime(services, 0);
  return services;
}

test("a failed load can be retried", async () => {
  const listPasskeys = jest
    .fn()
    .mockRejectedValueOnce(new AppError("timeout", "slow"))
    .mockResolvedValue([PASSKEY]);
  await renderPasskeys({ listPasskeys });

  await pressControl("button", "Try again");

  expect(screen.getByText("Apple Passwords")).toBeOnTheScreen();
});

test("a confirmed removal updates the list", async () => {
  const listPasskeys = jest.fn().mockResolvedValueOnce([PASSKEY]).mockResolvedValue([]);
  await renderPasskeys({ listPasskeys, removePasskey: async () => null });
  await pressControl("button", "Remove Apple Passwords");

  await pressControl("button", "Remove");

  expect(screen.getByText("No passkeys yet")).toBeOnTheScreen();
});

test("a dismissed system sheet registers nothing", async () => {
  const { api } = await renderPasskeys({ startRegistration: async () => ({ challenge: "challenge" }) });

  await pressControl("button", "Add a passkey");

  expect(api.passkeys.finishRegistration).not.toHaveBeenCalled();
});
