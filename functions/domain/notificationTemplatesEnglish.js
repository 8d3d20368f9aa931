const CONTENT_NAMES = {
  user: "your profile",
  gathering: "your meet",
  story: "your story",
  vehicle: "your vehicle",
  listing: "your listing",
  message: "your message",
};
const ATTACHMENT_TEXTS = { photo: "Sent you a photo", voice: "Sent you a voice note" };

function buildLikeText({ actor_name, otherActorCount, label }, contentName) {
  if (otherActorCount === 0) {
    return { title: `${actor_name} likes ${contentName}`, body: label };
  }
  const otherActors = otherActorCount === 1 ? "1 other" : `${otherActorCount} others`;
  return { title: `${actor_name} and ${otherActors} like ${contentName}`, body: label };
}

export const ENGLISH_TEMPLATES = {
  gathering_cancelled: ({ title, start, reason }) => ({
    title: `Cancelled: ${title}`,
    body: `Planned for ${start}. ${reason}`,
  }),
  gathering_postponed: ({ title, start, is_earlier }) => ({
    title: `${is_earlier ? "Brought forward" : "Postponed"}: ${title}`,
    body: `New date: ${start}.`,
  }),
  gathering_moved: ({ title, address, commune }) => ({
    title: `New venue: ${title}`,
    body: `Meet at ${address}, ${commune}.`,
  }),
  gathering_hidden: ({ title, start }) => ({
    title: `Removed: ${title}`,
    body: `Planned for ${start}. A moderator removed this meet.`,
  }),
  gathering_restored: ({ title, start }) => ({
    title: `Restored: ${title}`,
    body: `Planned for ${start}. A moderator restored this meet.`,
  }),
  gathering_announcement: ({ title, text }) => ({ title: `Update: ${title}`, body: text }),
  gathering_reminder: ({ title, start, address, commune }) => ({
    title: `Reminder: ${title}`,
    body: `See you ${start}. ${address}, ${commune}.`,
  }),
  message: ({ actor_name, kind, text }) => ({ title: actor_name, body: ATTACHMENT_TEXTS[kind] ?? text }),
  friend_request: ({ actor_name }) => ({
    title: `${actor_name} sent you a friend request`,
    body: "Accept it to start chatting.",
  }),
  friend_accepted: ({ actor_name }) => ({
    title: `${actor_name} accepted your request`,
    body: "You can now message each other.",
  }),
  gathering_like: (params) => buildLikeText(params, CONTENT_NAMES.gathering),
  vehicle_like: (params) => buildLikeText(params, CONTENT_NAMES.vehicle),
  story_like: (params) => buildLikeText(params, CONTENT_NAMES.story),
  certification_approved: () => ({ title: "Your profile is certified", body: "The badge now shows beside your name." }),
  certification_refused: ({ reason }) => ({ title: "Certification refused", body: reason }),
  certification_revoked: ({ reason }) => ({ title: "Certification removed", body: reason }),
  content_hidden: ({ target_type, label, reason }) => ({
    title: `A moderator hid ${CONTENT_NAMES[target_type]}`,
    body: label ? `${label}: ${reason}` : reason,
  }),
  content_restored: ({ target_type, label }) => ({
    title: `A moderator restored ${CONTENT_NAMES[target_type]}`,
    body: label,
  }),
  report_resolved: ({ is_actioned }) => ({
    title: "Your report was reviewed",
    body: is_actioned ? "The content was hidden. Thank you!" : "The moderators found no breach of the rules.",
  }),
};
