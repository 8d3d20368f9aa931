// `npm test`: runs Jest against freshly started emulators, then checks the indexes. Arguments are passed on to Jest.
import { checkIndexes } from "./checkIndexes.js";
import { runJestWithBackend } from "./runJestWithBackend.js";

const jestArguments = process.argv.slice(2);
await runJestWithBackend(jestArguments, () => checkIndexes({ isFullRun: jestArguments.length === 0 }));
