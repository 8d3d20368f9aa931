import { METROPOLITAN_TIME_ZONE } from "../../functions/domain/areas.js";
import { fromLocalDateTime, toLocalDate } from "../../functions/domain/dates.js";
import { DAY_MS, HOUR_MS } from "../../functions/domain/durations.js";
import { USERS } from "./users.js";

const MAIN_HANDLE = "camille.flat";
const CELLS = { lyon: "u05kmc", ecully: "u05kks", villefranche: "u05mek", tarare: "u05jhg", anse: "u05m76" };

/** Oldest first, because the server refuses a ping older than the user's last one. */
function listOutings(now) {
  function buildPastInstant(elapsedDayCount, localTime) {
    const localDate = toLocalDate(now - elapsedDayCount * DAY_MS, METROPOLITAN_TIME_ZONE);
    return fromLocalDateTime(`${localDate}T${localTime}`, METROPOLITAN_TIME_ZONE);
  }
  const gatheringHandles = USERS.slice(5, 23).map(({ handle }) => handle);
  return [
    { instant: buildPastInstant(5, "18:20"), geohash6: CELLS.lyon, handles: ["ines.mt", "lea.desmo"] },
    { instant: buildPastInstant(2, "10:10"), geohash6: CELLS.anse, handles: ["v10.max"] },
    { instant: buildPastInstant(2, "11:25"), geohash6: CELLS.tarare, handles: ["paul.thruxton"] },
    { instant: buildPastInstant(2, "15:05"), geohash6: CELLS.villefranche, handles: gatheringHandles },
    { instant: new Date(now - 3 * HOUR_MS), geohash6: CELLS.ecully, handles: ["ines.mt"] },
    { instant: new Date(now - HOUR_MS), geohash6: CELLS.lyon, handles: ["karim_sti"] },
  ];
}

export async function seedCrossings({ now, runCommand }) {
  for (const { instant, geohash6, handles } of listOutings(now)) {
    await Promise.all(
      [MAIN_HANDLE, ...handles].map(async (handle) => {
        await runCommand(handle, "setCrossingsEnabled", { isEnabled: true }, instant);
        await runCommand(handle, "sendPing", { geohash6 }, instant);
      }),
    );
  }
}
