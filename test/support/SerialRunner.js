import TestRunner from "jest-runner";

/** Runs a project's files one at a time: acceptance tests share the one project that the Functions emulator serves. */
export default class SerialRunner extends TestRunner {
  isSerial = true;
}
