import { buildCaseId } from "../../functions/moderation/cases";
import { buildGatheringInput, buildListingInput, buildVehicleInput, NOW } from "./builders";
import { WAVEFORM } from "./messages";
import { buildStoryInput } from "./stories";

/** The kind of each media document that Léa owns when the scenario starts, by id. */
export const MEDIA_KINDS_BY_ID = {
  avatar: "avatar",
  cover: "cover",
  front: "vehicle_photo",
  rear: "vehicle_photo",
  engine: "vehicle_photo",
  sunrise: "friends_story",
  voice: "voice_note",
  proof: "certification_proof",
  draft: "cover",
};

export function buildMediaUrl(mediaId) {
  return `private/${mediaId}/full.webp`;
}

const token = "device-push-token";
const plate = "AB-123-CD";
const group = { crossed_at: NOW.getTime(), commune: "Lyon 2e" };
const profile = { display_name: "Léa", bio: "Motarde", home_dept: "69", avatar_url: buildMediaUrl("avatar") };
const gathering = buildGatheringInput({ cover_url: buildMediaUrl("cover") });
const postponedGathering = { ...gathering, starts_at: "2027-04-11T08:00:00Z" };
const recurrence = { frequency: "weekly", dateCount: 2 };
const activity = { id: "first", gatheringId: "ride", updateToken: token };
const vehicle = buildVehicleInput({ photo_urls: [buildMediaUrl("front"), buildMediaUrl("rear")] });
const editedVehicle = buildVehicleInput({ photo_urls: [buildMediaUrl("front")] });
const listing = buildListingInput({ extra_photo_urls: [buildMediaUrl("engine")] });
const story = buildStoryInput({ audience: "friends", media_url: buildMediaUrl("sunrise") });
const message = { kind: "voice", media_url: buildMediaUrl("voice"), waveform: WAVEFORM };
const report = { targetType: "message", targetId: "first", ownerId: "lea", reason: "scam", details: "Acompte" };
const caseId = buildCaseId("lea", "conversations/camille~lea/messages/first");
const masks = [{ x: 0, y: 0, width: 0.5, height: 0.5 }];

/**
 * One valid call of each command, as `[name, userId, input]`. In this order, and after prepareScenario, every call
 * succeeds. Léa publishes, Camille is her friend and Alex moderates.
 */
export const COMMAND_TABLE = [
  ["createProfile", "paul", { display_name: "Paul", handle: "paul", language: "fr", hasAcceptedTerms: true }],
  ["updateProfile", "lea", profile],
  ["registerPushToken", "lea", { token, platform: "ios" }],

  ["createUpload", "lea", { kind: "cover", contentType: "image/jpeg", byteCount: 1 }],
  ["finalizeUpload", "lea", { mediaId: "pending", masks }],
  ["removeUpload", "lea", { url: buildMediaUrl("draft") }],

  ["sendFriendRequest", "lea", { otherUserId: "alex" }],
  ["cancelFriendRequest", "lea", { otherUserId: "alex" }],
  ["declineFriendRequest", "lea", { otherUserId: "nina" }],
  ["acceptFriendRequest", "lea", { otherUserId: "camille" }],

  ["createGathering", "lea", { gatheringId: "ride", gathering }],
  ["createGatheringSeries", "lea", { gatheringId: "series", gathering, recurrence }],
  ["registerLiveActivity", "lea", { deviceToken: token, startToken: token, activity }],
  ["setReaction", "camille", { type: "gathering_like", targetId: "ride", isActive: true }],
  ["updateGathering", "lea", { gatheringId: "ride", gathering: postponedGathering }],
  ["postAnnouncement", "lea", { gatheringId: "ride", announcementId: "first", text: "Plein fait" }],
  ["cancelGathering", "lea", { gatheringId: "ride", cancellationReason: "Pluie" }],

  ["lookUpPlate", "lea", { plate }],
  ["createVehicle", "lea", { vehicleId: "ducati", vehicle, plate }],
  ["updateVehicle", "lea", { vehicleId: "ducati", vehicle: editedVehicle }],
  ["createListing", "lea", { listingId: "sale", vehicleId: "ducati", listing }],
  ["updateListing", "lea", { listingId: "sale", listing: buildListingInput() }],
  ["closeListing", "lea", { listingId: "sale", status: "sold" }],
  ["deleteVehicle", "lea", { vehicleId: "ducati" }],

  ["createStory", "lea", { storyId: "sunrise", story }],
  ["recordStoryView", "camille", { storyId: "sunrise" }],
  ["signStoryMedia", "camille", { storyIds: ["sunrise"] }],
  ["deleteStory", "lea", { storyId: "sunrise" }],

  ["sendMessage", "lea", { messageId: "first", recipientId: "camille", listingId: "sale", message }],
  ["markConversationRead", "camille", { otherUserId: "lea" }],
  ["signMessageMedia", "camille", { otherUserId: "lea", messages: [{ id: "first", media_url: message.media_url }] }],

  ["setCrossingsEnabled", "lea", { isEnabled: true }],
  ["sendPing", "lea", { geohash6: "u05kmc" }],
  ["listCrossings", "lea", { cursor: group }],
  ["listGroupMembers", "lea", { group, cursor: "camille_lea_2027-04-08" }],

  ["requestCertification", "lea", { requestId: "first", reason: "Club", proofUrl: buildMediaUrl("proof") }],
  ["signCertificationProof", "alex", { applicantId: "lea" }],
  ["decideCertification", "alex", { applicantId: "lea", status: "refused", reason: "Illisible" }],
  ["revokeCertification", "alex", { otherUserId: "nina", reason: "Club dissous" }],
  ["createReport", "camille", report],
  ["getCaseDetail", "alex", { caseId }],
  ["decideCase", "alex", { caseId, action: "hide", reason: "Arnaque" }],
  ["setRole", "alex", { otherUserId: "nina", role: "moderator" }],

  ["removeFriend", "lea", { otherUserId: "camille" }],
  ["blockUser", "lea", { otherUserId: "camille" }],
  ["unblockUser", "lea", { otherUserId: "camille" }],

  ["suspendUser", "alex", { otherUserId: "lea", reason: "Arnaques répétées" }],
  ["markNotificationsRead", "lea", {}],
  ["unregisterPushToken", "lea", { token }],
  ["exportAccountData", "lea", {}],
  ["deleteAccount", "lea", {}],
];
