import * as z from "zod";
import { CommandError } from "./CommandError.js";

export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new CommandError("invalid_input", z.prettifyError(result.error));
  }
  return result.data;
}
