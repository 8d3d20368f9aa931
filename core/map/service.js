import { REGIONS } from "@pleins-phares/functions/domain/areas";
import { decodePin } from "@pleins-phares/functions/domain/mapPins";

/** Fetches the pins of all of France, as one document per region. They stay encoded in the cache, which is smaller. */
export async function fetchMapRegions({ database }) {
  const { items } = await database.getPage({ path: "map_regions", limit: REGIONS.length });
  return items;
}

export function decodeMapRegions(regions) {
  return regions.flatMap(({ pins = {} }) => Object.entries(pins).map(([id, encodedPin]) => decodePin(id, encodedPin)));
}
