import { buildNodeProject } from "../support/jestProjects.js";

export default buildNodeProject({ testMatch: ["<rootDir>/test/s3/*.test.js"], testTimeout: 90_000 });
