import * as Passkeys from "react-native-passkeys";

import { createPasskeyClient } from "@/device/passkeyClient";

jest.mock("react-native-passkeys", () => ({ isSupported: () => true, create: jest.fn(), get: jest.fn() }));

const client = createPasskeyClient("sostenuto.example");
const OPTIONS = { challenge: "challenge" };

test("passkeys are unsupported without a domain", () => {
  expect(createPasskeyClient(undefined).isSupported()).toBe(false);
});

test("a credential keeps only the fields that the server verifies", async () => {
  const response = { clientDataJSON: "a", attestationObject: "b" };
  Passkeys.create.mockResolvedValue({
    id: "c",
    rawId: "c",
    response: { ...response, getPublicKey: () => null },
  });

  expect(await client.createCredential(OPTIONS)).toEqual({ id: "c", response });
});

test.each([
  ["iOS", Object.assign(new Error("The operation couldn’t be completed."), { code: "ERR_USER_CANCELLED" })],
  ["Android", Object.assign(new Error("UserCancelled"), { code: "Passkey Get" })],
])("a dismissed sheet on %s gives null", async (_platform, error) => {
  Passkeys.get.mockRejectedValue(error);

  expect(await client.getAssertion(OPTIONS)).toBeNull();
});

test("a phone without a credential rejects with signInFailed", async () => {
  Passkeys.get.mockRejectedValue(new Error("NoCredentials"));

  await expect(client.getAssertion(OPTIONS)).rejects.toMatchObject({ reason: "signInFailed" });
});
