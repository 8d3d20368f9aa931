import { defineSecret, defineString } from "firebase-functions/params";
import { getRequiredValue } from "../lib/settings.js";
import { createHttpPlateLookup } from "./httpPlateLookup.js";

const plateLookupUrl = defineString("PLATE_LOOKUP_URL", { default: "" });
const plateLookupApiKey = defineSecret("PLATE_LOOKUP_API_KEY");
const plateHashSecret = defineSecret("PLATE_HASH_SECRET");

export const plateSecrets = [plateLookupApiKey, plateHashSecret];

export function createPlateAdapters() {
  return {
    plateLookup: createHttpPlateLookup({ url: plateLookupUrl.value(), apiKey: plateLookupApiKey.value() }),
    plateHashSecret: getRequiredValue(plateHashSecret),
  };
}
