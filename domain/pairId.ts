/** The id of a document that two users share. It does not depend on the order of the arguments. */
export function getPairId(firstUid: string, secondUid: string): string {
  return [firstUid, secondUid].sort().join("_");
}
