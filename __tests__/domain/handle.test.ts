import { suggestHandle } from "@/domain/handle";
import { handleInputSchema } from "@/types/profile";

test.each([
  ["Inês Carvalho", "ines_carvalho"],
  ["  Łukasz O’Neill 🎻", "lukasz_oneill"],
  ["Alexandra Montgomery-Whitfield", "alexandra_montgomery"],
  ["美咲", ""],
])("suggestHandle turns %s into %s", (displayName, expectedHandle) => {
  expect(suggestHandle(displayName)).toBe(expectedHandle);
});

test("a handle's case and leading @ are ignored", () => {
  expect(handleInputSchema.parse(" @Maya_Cello ")).toBe("maya_cello");
});

test.each(["ab", "a".repeat(21), "maya cello", "mañana", "a/b", "Support", "sostenuto_team", "__id__"])(
  "the handle %s is invalid",
  (handle) => {
    expect(handleInputSchema.safeParse(handle).success).toBe(false);
  },
);
