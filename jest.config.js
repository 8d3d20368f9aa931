import { buildAppProject, buildNodeProject } from "./test/support/jestProjects.js";

const PLATFORMS = ["ios", "android"];

export default {
  maxWorkers: "100%",
  testTimeout: 90_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    buildNodeProject({
      displayName: "node",
      testMatch: ["<rootDir>/test/{domain,rules,functions,services}/**/*.test.js"],
    }),
    ...PLATFORMS.map((platform) =>
      buildAppProject(platform, { displayName: platform, testMatch: ["<rootDir>/test/screens/**/*.test.js"] }),
    ),
    ...PLATFORMS.map((platform) =>
      buildAppProject(platform, {
        displayName: `acceptance-${platform}`,
        testMatch: ["<rootDir>/test/acceptance/*.test.js"],
        runner: "<rootDir>/test/support/SerialRunner.js",
      }),
    ),
  ],
};
