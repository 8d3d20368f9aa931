import { readFile } from "node:fs/promises";
import { MINUTE_MS } from "../../functions/domain/durations.js";
import { getTestUserId } from "../testLogins.js";
import { readArtwork } from "./createSeeder.js";

const CAMILLE = "camille.flat";
// A synthesized twin engine that is revved three times.
const VOICE_NOTE_FILE = "dev/seed/media/voice-engine.m4a";
const VOICE_NOTE_WAVEFORM = [
  22, 30, 52, 84, 100, 88, 60, 34, 24, 20, 28, 46, 78, 96, 92, 70, 42, 26, 20, 24, 40, 68, 94, 100, 80, 50, 30, 22,
];

// Each is between Camille and `handle`, one message a minute. Camille has not read the last `unreadCount`.
const CONVERSATIONS = [
  {
    handle: "lea.desmo",
    listingId: "seed-listing-lea-desmo",
    ageMinutes: 10,
    unreadCount: 1,
    messages: [
      { isOwn: true, text: "Salut\u00a0! Elle est toujours dispo\u00a0?" },
      { text: "Oui\u00a0! Je te fais écouter le bicylindre." },
      { isVoiceNote: true },
      { artwork: "moto-sportbike" },
      { isOwn: true, text: "Superbe. Je peux la voir dimanche, au départ de la balade\u00a0?" },
      { text: "Parfait, j’y serai dès 8 h 45." },
    ],
  },
  {
    handle: "karim_sti",
    ageMinutes: 130,
    unreadCount: 2,
    messages: [
      { isOwn: true, text: "Alors, cette nouvelle ligne\u00a0?" },
      { text: "Montée hier soir. Écoute-moi ça." },
      { isVoiceNote: true },
    ],
  },
  {
    handle: "ines.mt",
    ageMinutes: 320,
    unreadCount: 0,
    messages: [
      { text: "Tu as l’adresse de ton sellier\u00a0?" },
      { isOwn: true, text: "À Vaise, derrière la gare. Viens de ma part." },
    ],
  },
  {
    handle: "e30.julien",
    listingId: "seed-listing-e30-julien",
    ageMinutes: 1500,
    unreadCount: 0,
    messages: [
      { isOwn: true, text: "Bonjour, tu as l’historique d’entretien\u00a0?" },
      { text: "Toutes les factures depuis 1994, et le carnet tamponné." },
      { isOwn: true, text: "Merci, je te redis avant samedi." },
    ],
  },
  {
    handle: "odile.deuche",
    ageMinutes: 4400,
    unreadCount: 0,
    messages: [
      { text: "On part en convoi pour le prochain rasso\u00a0? Promis, je reste à 80." },
      { isOwn: true, text: "Avec plaisir, j’apporte les croissants." },
      { text: "Et moi le thermos\u00a0!" },
    ],
  },
  {
    handle: "cc.lyon",
    ageMinutes: 3000,
    unreadCount: 0,
    messages: [
      { isOwn: true, text: "Il reste de la place pour une 911\u00a0?" },
      { text: "Toujours. On te garde le premier rang." },
    ],
  },
];

async function buildMessage({ uploadMedia }, senderHandle, { text, artwork, isVoiceNote }) {
  if (artwork) {
    return { kind: "photo", media_url: await uploadMedia(senderHandle, "chat_photo", await readArtwork(artwork)) };
  }
  if (isVoiceNote) {
    const mediaUrl = await uploadMedia(senderHandle, "voice_note", await readFile(VOICE_NOTE_FILE), "audio/mp4");
    return { kind: "voice", media_url: mediaUrl, waveform: VOICE_NOTE_WAVEFORM };
  }
  return { kind: "text", text };
}

async function seedConversation(seeder, { handle, listingId, ageMinutes, unreadCount, messages }) {
  for (const [index, content] of messages.entries()) {
    const [senderHandle, recipientHandle] = content.isOwn ? [CAMILLE, handle] : [handle, CAMILLE];
    const input = {
      messageId: `${getTestUserId(handle)}-message-${index}`,
      recipientId: getTestUserId(recipientHandle),
      listingId,
      message: await buildMessage(seeder, senderHandle, content),
    };
    const sentAt = new Date(seeder.now.getTime() + (index - ageMinutes) * MINUTE_MS);
    await seeder.runCommand(senderHandle, "sendMessage", input, sentAt);
    if (index === messages.length - unreadCount - 1) {
      await seeder.runCommand(CAMILLE, "markConversationRead", { otherUserId: getTestUserId(handle) });
    }
  }
  await seeder.runCommand(handle, "markConversationRead", { otherUserId: getTestUserId(CAMILLE) });
}

export function seedMessages(seeder) {
  return Promise.all(CONVERSATIONS.map((conversation) => seedConversation(seeder, conversation)));
}
