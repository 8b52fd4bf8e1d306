import type { FunctionDependencies, PasskeyConfig } from "@/functions/shared/dependencies";
import { AppError } from "@/types/appError";

export function getPasskeyConfig({ passkeyConfig }: FunctionDependencies): PasskeyConfig {
  if (passkeyConfig === null) throw new AppError("notFound", "PASSKEY_DOMAIN is not set");
  return passkeyConfig;
}

/** The options that verifying a registration and verifying an assertion have in common. */
export function getVerificationOptions<Response>(
  dependencies: FunctionDependencies,
  challenge: string,
  { id, response }: { id: string; response: Response },
) {
  const { relyingPartyId, allowedOrigins } = getPasskeyConfig(dependencies);
  return {
    response: { id, rawId: id, type: "public-key" as const, response, clientExtensionResults: {} },
    expectedChallenge: challenge,
    expectedOrigin: allowedOrigins,
    expectedRPID: relyingPartyId,
    requireUserVerification: true,
  };
}
