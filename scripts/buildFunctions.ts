import { buildProductionFunctions } from "./bundleFunctions";
import { runScript } from "./runCommand";

runScript(async () => {
  console.log(`Built ${await buildProductionFunctions()}`);
});
