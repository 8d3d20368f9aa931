import { DAY_MS, HOUR_MS } from "../../functions/domain/durations.js";
import { getTestUserId } from "../testLogins.js";

const ACCEPTED_REQUESTERS_BY_ADDRESSEE = {
  "camille.flat": ["lea.desmo", "karim_sti", "ines.mt", "paul.thruxton", "cc.lyon", "tom.trail"],
  "odile.deuche": ["camille.flat"],
  "cc.lyon": ["karim_sti", "lea.desmo", "v10.max", "antoine.r5"],
  "lea.desmo": ["ines.mt", "paul.thruxton"],
  "v10.max": ["clara.r8", "e30.julien", "tom.trail", "theo.m3", "petru.corsa", "azur.classic", "amelie.rally"],
  "gti.nico": ["bastien44", "yann.turbo", "antoine.r5", "e30.julien"],
  "helene.ds": ["gerard.ds", "odile.deuche", "azur.classic", "clara.r8"],
  "manon.gs": ["maite.eh", "tom.trail", "sofiane13", "maeva974"],
  "hugo.racer": ["paul.thruxton", "lucie.z", "ines.mt"],
  "nina.roadster": ["miata.zoe", "theo.m3", "amelie.rally"],
};
const PENDING_REQUESTERS = ["gti.nico", "miata.zoe"];

// One request at a time: requests that share a user contend for that user's relations index.
export async function seedFriendships({ runCommand, now }) {
  const acceptedAt = new Date(now - 3 * DAY_MS);
  const requestedAt = new Date(now - 2 * HOUR_MS);
  for (const [addressee, requesters] of Object.entries(ACCEPTED_REQUESTERS_BY_ADDRESSEE)) {
    for (const requester of requesters) {
      await runCommand(requester, "sendFriendRequest", { otherUserId: getTestUserId(addressee) }, acceptedAt);
      await runCommand(addressee, "acceptFriendRequest", { otherUserId: getTestUserId(requester) }, acceptedAt);
    }
  }
  for (const requester of PENDING_REQUESTERS) {
    await runCommand(requester, "sendFriendRequest", { otherUserId: getTestUserId("camille.flat") }, requestedAt);
  }
}
