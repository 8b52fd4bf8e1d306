import type { FunctionDependencies } from "@/functions/shared/dependencies";

import { DEMO_MUSICIANS, type DemoMusician } from "./demoMusicians";
import { seedPracticeHistory } from "./seedPracticeHistory";
import { type SeededUser, seedUser } from "./seedUser";

export type SeededDemoMusicians = Record<keyof typeof DEMO_MUSICIANS, SeededUser>;

async function seedDemoMusician(
  dependencies: FunctionDependencies,
  musician: DemoMusician,
): Promise<SeededUser> {
  const user = await seedUser(dependencies, {
    email: `${musician.profile.handle}@example.test`,
    profile: { ...musician.profile, avatarFileId: null },
    settings: { timeZone: musician.timeZone },
  });
  await seedPracticeHistory(dependencies.firestore, user, musician, dependencies.clock.getNow());
  return user;
}

export async function seedDemoMusicians(dependencies: FunctionDependencies): Promise<SeededDemoMusicians> {
  return {
    jonas: await seedDemoMusician(dependencies, DEMO_MUSICIANS.jonas),
    priya: await seedDemoMusician(dependencies, DEMO_MUSICIANS.priya),
    aiko: await seedDemoMusician(dependencies, DEMO_MUSICIANS.aiko),
    leo: await seedDemoMusician(dependencies, DEMO_MUSICIANS.leo),
    omar: await seedDemoMusician(dependencies, DEMO_MUSICIANS.omar),
    tess: await seedDemoMusician(dependencies, DEMO_MUSICIANS.tess),
    ruth: await seedDemoMusician(dependencies, DEMO_MUSICIANS.ruth),
    zofia: await seedDemoMusician(dependencies, DEMO_MUSICIANS.zofia),
    mateo: await seedDemoMusician(dependencies, DEMO_MUSICIANS.mateo),
    amara: await seedDemoMusician(dependencies, DEMO_MUSICIANS.amara),
    sam: await seedDemoMusician(dependencies, DEMO_MUSICIANS.sam),
    hana: await seedDemoMusician(dependencies, DEMO_MUSICIANS.hana),
  };
}
