module.exports = function requireEmulators() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error("FIRESTORE_EMULATOR_HOST is not set. Run this test with: npm run test:backend -- <path>");
  }
};
