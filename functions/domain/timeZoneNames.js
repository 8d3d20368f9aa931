const TIME_ZONE_NAMES = {
  "Europe/Paris": { fr: "heure de Paris", en: "Paris time" },
  "America/Guadeloupe": { fr: "heure de Guadeloupe", en: "Guadeloupe time" },
  "America/Martinique": { fr: "heure de Martinique", en: "Martinique time" },
  "America/Cayenne": { fr: "heure de Guyane", en: "French Guiana time" },
  "Indian/Reunion": { fr: "heure de La Réunion", en: "Réunion time" },
  "Indian/Mayotte": { fr: "heure de Mayotte", en: "Mayotte time" },
};

export function getTimeZoneName(timeZone, language) {
  return TIME_ZONE_NAMES[timeZone][language];
}
