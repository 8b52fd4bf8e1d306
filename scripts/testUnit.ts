import { runCommand, runScript } from "./runCommand";

// The extremes of the UTC offset, a 45-minute offset, and a zone whose daylight saving skips midnight.
const DOMAIN_TIME_ZONES = ["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kathmandu", "America/Santiago"];

// The tuner and the metronome use no dates, and their signal tests are the slowest in domain/.
const DOMAIN_TEST_ARGS = ["__tests__/domain/", "--testPathIgnorePatterns", "/tuner/", "/metronome/"];

runScript(async (jestArgs) => {
  await runCommand("jest", [...jestArgs, "--selectProjects", "node", "ios", "android"]);
  if (jestArgs.length > 0) return;

  for (const timeZone of DOMAIN_TIME_ZONES) {
    console.log(`\ndomain/ with TZ=${timeZone}`);
    await runCommand("jest", [...DOMAIN_TEST_ARGS, "--selectProjects", "node"], {
      env: { ...process.env, TZ: timeZone },
    });
  }
});
