// The protocol is described in docs/features/vehicles.md.
import * as z from "zod";
import { SECOND_MS } from "../domain/durations.js";
import { VEHICLE_CATEGORIES } from "../domain/vehicles.js";

// Shorter than the app's request timeout, so that the user learns the cause.
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
const KILOWATTS_PER_METRIC_HORSEPOWER = 0.73549875;
const NOT_FOUND_STATUS = 404;

const optionalTextSchema = z.string().trim().min(1).nullable().catch(null);
const optionalNumberSchema = z.coerce.number().positive().nullable().catch(null);
const responseSchema = z.object({
  category: z.enum(VEHICLE_CATEGORIES).nullable().catch(null),
  make: z.string().trim().min(1),
  model: optionalTextSchema,
  year: optionalNumberSchema,
  power_kw: optionalNumberSchema,
});

function buildLookupError(code, message) {
  return Object.assign(new Error(message), { code });
}

function parseJson(body) {
  try {
    return JSON.parse(body);
  } catch {
    // The SyntaxError is dropped because it quotes the body, which can contain the plate.
    throw buildLookupError("invalid_json", "plate lookup response body is not JSON");
  }
}

function parseVehicle(body) {
  const result = responseSchema.safeParse(body.trim() === "" ? null : parseJson(body));
  if (!result.success) {
    return null;
  }
  const { power_kw: powerKw, ...fields } = result.data;
  return { ...fields, power_hp: powerKw && Math.round(powerKw / KILOWATTS_PER_METRIC_HORSEPOWER) };
}

/** A PlateLookup that posts to `url`. The plate is sent in the body, because URLs are written to access logs. */
export function createHttpPlateLookup({ url, apiKey, timeoutMs = DEFAULT_TIMEOUT_MS }) {
  return {
    async findVehicle(plate) {
      if (!url || !apiKey) {
        throw buildLookupError("unconfigured", "plate lookup requires both url and apiKey");
      }
      const response = await fetch(url, {
        method: "POST",
        headers: { Authorization: `Bearer ${apiKey}`, "Content-Type": "application/json" },
        body: JSON.stringify({ plate }),
        redirect: "error",
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = await response.text();
      if (response.status === NOT_FOUND_STATUS) {
        return null;
      }
      if (!response.ok) {
        throw buildLookupError(`http_${response.status}`, `plate lookup responded with status ${response.status}`);
      }
      return parseVehicle(body);
    },
  };
}
