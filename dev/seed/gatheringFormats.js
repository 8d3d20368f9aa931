// `weekday` counts from Sunday (0). Venues use the `artworks` in turn; without any, the app's default cover.
export const GATHERING_FORMATS = [
  {
    title: "Cars & Coffee",
    type: "car",
    weekday: 6,
    startTime: "09:30",
    durationHours: 3,
    artworks: ["car-911", "car-a110", "car-r8"],
    description:
      "Café et croissants dès l’ouverture. Sportives, anciennes et youngtimers : toutes les belles mécaniques sont les bienvenues. On arrive et on repart au calme, les riverains nous accueillent.",
  },
  {
    title: "Balade",
    type: "moto",
    weekday: 0,
    startTime: "09:00",
    durationHours: 7.5,
    artworks: ["moto-sportbike", "moto-roadster"],
    description:
      "Café à 9 h, départ à 9 h 30 avec le plein fait. 140 km de petites routes, rythme tranquille, permis A2 bienvenus. Pique-nique tiré du sac.",
  },
  {
    title: "Nocturne JDM",
    type: "car",
    weekday: 5,
    startTime: "20:00",
    durationHours: 3.5,
    artworks: ["car-impreza-wrx-sti"],
    description:
      "Les japonaises sous les lampadaires, d’origine ou préparées. Food truck sur place et coin photo. Ni burn ni rupteur.",
  },
  {
    title: "Café-bécanes",
    type: "moto",
    weekday: 6,
    startTime: "14:00",
    durationHours: 4,
    artworks: [],
    description:
      "On gare les motos en épi et on refait le monde en terrasse. Anciennes, café racers et néo-rétro à l’honneur, petite bourse aux pièces.",
  },
  {
    title: "Rasso",
    type: "mixed",
    weekday: 0,
    startTime: "10:00",
    durationHours: 6,
    artworks: [],
    description:
      "Deux roues ou quatre, peu importe tant que la passion est là. Buvette, stands des clubs et coup de cœur du public à 15 h.",
  },
  {
    title: "Les anciennes",
    type: "car",
    weekday: 0,
    startTime: "10:00",
    durationHours: 3,
    artworks: [],
    description:
      "Véhicules de plus de trente ans, restaurés ou dans leur jus. Capots ouverts et conseils de mécanique entre propriétaires.",
  },
  {
    title: "Virée trail",
    type: "moto",
    weekday: 6,
    startTime: "08:30",
    durationHours: 8,
    artworks: ["moto-adventure"],
    description:
      "Routes étroites et quelques pistes ouvertes à la circulation. Pneus mixtes conseillés, la trace est partagée au départ.",
  },
  {
    title: "Sunset",
    type: "mixed",
    weekday: 6,
    startTime: "17:30",
    durationHours: 3,
    artworks: [],
    description:
      "On se retrouve pour la plus belle lumière de la journée. Photographes bienvenus, dîner ensemble pour ceux qui veulent.",
  },
  {
    title: "Youngtimers",
    type: "car",
    weekday: 0,
    startTime: "14:00",
    durationHours: 4,
    artworks: ["car-205-gti", "car-m3-e30", "car-mx5-na"],
    description:
      "GTI, turbos et cassettes dans l’autoradio : les années 80 et 90 sont de sortie. Petite boucle de 40 km en fin d’après-midi.",
  },
  {
    title: "Week-end mécanique",
    type: "mixed",
    weekday: 6,
    startTime: "10:00",
    durationHours: 32,
    artworks: ["car-r5-turbo", "car-ds"],
    description:
      "Deux jours d’exposition, de balades et de rencontres entre clubs. Concert le samedi soir, parade le dimanche.",
  },
];
