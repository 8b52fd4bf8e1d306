export function createPasskeyClient(_domain: string | undefined) {
  return {};
}

export type PasskeyClient = ReturnType<typeof createPasskeyClient>;
