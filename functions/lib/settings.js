import { defineString } from "firebase-functions/params";

/** The Firebase CLI does not deploy until it has a value for this parameter. */
export function defineRequiredString(name) {
  return defineString(name, { input: { text: { nonEmpty: true } } });
}

/** The CLI accepts an empty value in a dotenv file or a secret, so the value is checked again when it is read. */
export function getRequiredValue(parameter) {
  if (!parameter.value()) {
    throw new Error(`parameter ${parameter.name} is not set; see docs/deployment.md`);
  }
  return parameter.value();
}
