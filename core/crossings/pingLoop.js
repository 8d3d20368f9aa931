import { getErrorReason } from "@core/lib/errors";
import { restartQueries } from "@core/lib/queryClient";
import { PING_INTERVAL_MS } from "@pleins-phares/functions/domain/crossings";
import { encodeGeohash, isInsideZone, readExclusionZone } from "./exclusionZone";
import { CONSENTS_KEY, CROSSINGS_KEY } from "./service";

const LAST_PING_KEY = "lastPingAt";

/**
 * Sends a ping every PING_INTERVAL_MS, counted across restarts. `onOutcome` receives "sent", "inside_zone" or the
 * reason of a failure. Returns the function that stops the loop.
 */
export function startPingLoop(services, session, onOutcome) {
  let isStopped = false;
  let timer;

  async function sendPing(geohash6) {
    try {
      await session.runCommand("sendPing", { geohash6 });
    } finally {
      // A request whose response was lost may have been accepted.
      await session.storage.setItem(LAST_PING_KEY, String(Date.now()));
    }
    await restartQueries(session.queryClient, CROSSINGS_KEY);
  }

  async function reportPosition() {
    const position = await services.location.getPosition();
    const zone = await readExclusionZone(services);
    if (zone && isInsideZone(position, zone)) {
      onOutcome("inside_zone");
    } else if (!isStopped) {
      await sendPing(encodeGeohash(position));
      onOutcome("sent");
    }
  }

  function handleError(error) {
    const reason = getErrorReason(error);
    if (reason === "unknown") {
      console.error(error);
    }
    // Consent was withdrawn on another phone.
    if (reason === "crossings_disabled") {
      session.queryClient.invalidateQueries({ queryKey: CONSENTS_KEY });
    }
    onOutcome(reason);
  }

  function schedulePing(delayMs) {
    if (!isStopped) {
      timer = setTimeout(async () => {
        await reportPosition().catch(handleError);
        schedulePing(PING_INTERVAL_MS);
      }, delayMs);
    }
  }

  session.storage.getItem(LAST_PING_KEY).then((lastPingAt) => {
    // The phone's clock may have been set back since the last ping.
    const elapsedMs = Math.max(Date.now() - Number(lastPingAt), 0);
    schedulePing(Math.max(PING_INTERVAL_MS - elapsedMs, 0));
  }, handleError);

  return function stopPingLoop() {
    isStopped = true;
    clearTimeout(timer);
  };
}
