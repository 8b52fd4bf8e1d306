import { extractSignInCode } from "@/domain/signInCode";

test.each([
  ["a typed digit is appended", "123", "12", "123"],
  ["a typed letter is ignored", "12a", "12", "12"],
  ["a seventh digit is ignored", "1234567", "123456", "123456"],
  ["a deletion is kept", "1234", "12345", "1234"],
  ["a pasted code may contain a space", "123 456", "", "123456"],
  ["a pasted code replaces the typed digits", "99123456", "99", "123456"],
  ["a code is found in pasted text", "Your code is 012345. It works for 10 minutes.", "", "012345"],
])("%s", (_title, text, previousCode, expectedCode) => {
  expect(extractSignInCode(text, previousCode)).toBe(expectedCode);
});
