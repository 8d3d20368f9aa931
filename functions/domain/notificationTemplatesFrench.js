const CONTENT_NAMES = {
  user: "ton profil",
  gathering: "ton rasso",
  story: "ta story",
  vehicle: "ton véhicule",
  listing: "ton annonce",
  message: "ton message",
};
const ATTACHMENT_TEXTS = { photo: "T’a envoyé une photo", voice: "T’a envoyé un vocal" };

function buildLikeText({ actor_name, otherActorCount, label }, contentName) {
  if (otherActorCount === 0) {
    return { title: `${actor_name} aime ${contentName}`, body: label };
  }
  const otherActors = otherActorCount === 1 ? "1 autre personne" : `${otherActorCount} autres`;
  return { title: `${actor_name} et ${otherActors} aiment ${contentName}`, body: label };
}

export const FRENCH_TEMPLATES = {
  gathering_cancelled: ({ title, start, reason }) => ({
    title: `Annulé\u00a0: ${title}`,
    body: `Prévu ${start}. ${reason}`,
  }),
  gathering_postponed: ({ title, start, is_earlier }) => ({
    title: `${is_earlier ? "Avancé" : "Reporté"}\u00a0: ${title}`,
    body: `Nouvelle date\u00a0: ${start}.`,
  }),
  gathering_moved: ({ title, address, commune }) => ({
    title: `Nouveau lieu\u00a0: ${title}`,
    body: `Rendez-vous\u00a0: ${address}, ${commune}.`,
  }),
  gathering_hidden: ({ title, start }) => ({
    title: `Retiré\u00a0: ${title}`,
    body: `Prévu ${start}. La modération a retiré ce rasso.`,
  }),
  gathering_restored: ({ title, start }) => ({
    title: `Rétabli\u00a0: ${title}`,
    body: `Prévu ${start}. La modération a rétabli ce rasso.`,
  }),
  gathering_announcement: ({ title, text }) => ({ title: `Info\u00a0: ${title}`, body: text }),
  gathering_reminder: ({ title, start, address, commune }) => ({
    title: `Rappel\u00a0: ${title}`,
    body: `Rendez-vous ${start}. ${address}, ${commune}.`,
  }),
  message: ({ actor_name, kind, text }) => ({ title: actor_name, body: ATTACHMENT_TEXTS[kind] ?? text }),
  friend_request: ({ actor_name }) => ({
    title: `${actor_name} te demande en ami`,
    body: "Accepte sa demande pour discuter.",
  }),
  friend_accepted: ({ actor_name }) => ({
    title: `${actor_name} a accepté ta demande`,
    body: "Vous pouvez maintenant vous écrire.",
  }),
  gathering_like: (params) => buildLikeText(params, CONTENT_NAMES.gathering),
  vehicle_like: (params) => buildLikeText(params, CONTENT_NAMES.vehicle),
  story_like: (params) => buildLikeText(params, CONTENT_NAMES.story),
  certification_approved: () => ({ title: "Ton profil est certifié", body: "Le badge s’affiche à côté de ton nom." }),
  certification_refused: ({ reason }) => ({ title: "Certification refusée", body: reason }),
  certification_revoked: ({ reason }) => ({ title: "Certification retirée", body: reason }),
  content_hidden: ({ target_type, label, reason }) => ({
    title: `La modération a masqué ${CONTENT_NAMES[target_type]}`,
    body: label ? `${label}\u00a0: ${reason}` : reason,
  }),
  content_restored: ({ target_type, label }) => ({
    title: `La modération a rétabli ${CONTENT_NAMES[target_type]}`,
    body: label,
  }),
  report_resolved: ({ is_actioned }) => ({
    title: "Ton signalement a été traité",
    body: is_actioned
      ? "Le contenu a été masqué. Merci\u00a0!"
      : "La modération n’a pas relevé d’infraction aux règles.",
  }),
};
