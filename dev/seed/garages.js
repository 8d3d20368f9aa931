// `identity` is [make, model, year]; `figures` is the model's [power_hp, torque_nm, zero_to_100_s, top_speed_kmh].
export const GARAGES_BY_HANDLE = {
  "camille.flat": [
    {
      artwork: "car-911",
      identity: ["Porsche", "911 Carrera RS 2.7", 1973],
      figures: [210, 255, 6.3, 240],
      description:
        "Version Touring, queue de canard d’origine. Trois hivers de restauration avec mon père, et elle roule tous les week-ends.",
    },
    {
      artwork: "moto-cafe-racer",
      identity: ["Royal Enfield", "Continental GT 650", 2020],
      figures: [47, 52, null, 170],
      description: "Selle monoplace, rétros en bout de guidon. Ma moto de tous les jours.",
    },
    {
      artwork: "car-205-gti",
      identity: ["Peugeot", "205 GTI 1.9", 1988],
      figures: [130, 161, 7.8, 206],
      description: "Ma première voiture. Je n’ai jamais réussi à la vendre.",
    },
  ],
  "cc.lyon": [
    {
      artwork: "car-a110",
      identity: ["Alpine", "A110 1600 S", 1971],
      figures: [125, 144, null, 205],
      description: "La berlinette du club, toujours garée devant la machine à café.",
    },
  ],
  "lea.desmo": [
    {
      artwork: "moto-sportbike",
      identity: ["Ducati", "SuperSport S", 2019],
      figures: [110, 93, 3.4, 240],
      description:
        "Suspensions Öhlins et shifter d’origine. Assez sportive pour les cols, assez confortable pour y aller.",
    },
    {
      artwork: "moto-roadster",
      identity: ["Kawasaki", "Z650", 2021],
      figures: [68, 64, null, 191],
      description: "Celle que je prends pour ouvrir la route des balades.",
    },
  ],
  karim_sti: [
    {
      artwork: "car-impreza-wrx-sti",
      identity: ["Subaru", "Impreza WRX STI", 2004],
      figures: [265, 343, 5.5, 244],
      description: "Bleu WR, jantes or, moteur strictement d’origine. On l’entend avant de la voir.",
    },
  ],
  "v10.max": [
    {
      artwork: "car-r8",
      identity: ["Audi", "R8 V10", 2010],
      figures: [525, 530, 3.9, 316],
      description: "Dix cylindres atmosphériques et une boîte manuelle à grille.",
    },
    {
      artwork: "car-m3-e30",
      identity: ["BMW", "M3 Sport Evolution", 1990],
      figures: [238, 240, 6.5, 248],
      description: "Elle ne sort que par grand beau temps.",
    },
    {
      artwork: "moto-adventure",
      identity: ["KTM", "890 Adventure R", 2022],
      figures: [105, 100, null, null],
      description: "Pour les cols que la R8 ne peut pas prendre.",
    },
  ],
  "ines.mt": [
    {
      artwork: "moto-roadster",
      identity: ["Yamaha", "MT-07", 2021],
      figures: [73, 67, 3.8, 205],
      description: "Débridée depuis la passerelle, repeinte en vert acide.",
    },
  ],
  "paul.thruxton": [
    {
      artwork: "moto-cafe-racer",
      identity: ["Triumph", "Thruxton 1200 R", 2017],
      figures: [97, 112, null, 217],
      description: "Réservoir deux tons et silencieux mégaphones.",
    },
  ],
  "odile.deuche": [
    {
      artwork: "car-2cv",
      identity: ["Citroën", "2 CV 6 Spécial", 1981],
      figures: [29, 39, null, 115],
      description: "Elle s’appelle Mimosa et n’a jamais refusé de démarrer.",
    },
  ],
  "tom.trail": [
    {
      artwork: "moto-adventure",
      identity: ["KTM", "790 Adventure R", 2020],
      figures: [95, 88, null, null],
      description: "Pneus à crampons toute l’année. Chaque rayure a son histoire.",
    },
  ],
  "gti.nico": [
    {
      artwork: "car-205-gti",
      identity: ["Peugeot", "205 GTI 1.9", 1990],
      figures: [130, 161, 7.8, 206],
      description: "Blanc Meije, moquette rouge, jantes Speedline. Rien n’a été touché.",
    },
  ],
  "helene.ds": [
    {
      artwork: "car-ds",
      identity: ["Citroën", "DS 23 IE Pallas", 1973],
      figures: [130, 195, null, 188],
      description: "Cuir havane et phares directionnels. Dans la famille depuis sa sortie d’usine.",
    },
  ],
  "e30.julien": [
    {
      artwork: "car-m3-e30",
      identity: ["BMW", "M3 E30", 1987],
      figures: [200, 240, 6.7, 235],
      description: "Moteur S14 refait, première en bas à gauche.",
    },
  ],
  "miata.zoe": [
    {
      artwork: "car-mx5-na",
      identity: ["Mazda", "MX-5 NA 1.6", 1991],
      figures: [115, 135, 8.7, 195],
      description: "Vert anglais, cuir fauve et phares escamotables pour dire bonjour.",
    },
  ],
  "yann.turbo": [
    {
      artwork: "car-r5-turbo",
      identity: ["Renault", "5 Turbo", 1981],
      figures: [160, 221, 6.9, 204],
      description: "Rien avant 3 500 tours, puis tout d’un coup.",
    },
  ],
  "petru.corsa": [
    {
      artwork: "car-a110",
      identity: ["Alpine", "A110 1600 SC", 1974],
      figures: [127, 150, null, 210],
      description: "Préparée pour les rallyes historiques de l’île.",
    },
  ],
  maeva974: [
    {
      artwork: "moto-roadster",
      identity: ["Kawasaki", "Z900", 2022],
      figures: [125, 99, 3.4, 240],
      description: "Elle connaît les quatre cents virages de Cilaos par cœur.",
    },
  ],
  sofiane13: [
    {
      artwork: "moto-sportbike",
      identity: ["Ducati", "Panigale V2", 2021],
      figures: [155, 104, 3.2, 270],
      description: "Route le matin, circuit du Castellet deux fois par an.",
    },
  ],
  "azur.classic": [
    {
      artwork: "car-911",
      identity: ["Porsche", "911 S 2.4", 1972],
      figures: [190, 216, 7, 230],
      description: "Un millésime 1972, reconnaissable à sa trappe à huile.",
    },
  ],
  "manon.gs": [
    {
      artwork: "moto-adventure",
      identity: ["BMW", "F 800 GS", 2012],
      figures: [85, 83, 4.1, 200],
      description: "Cent mille kilomètres, dont une bonne part sans bitume.",
    },
  ],
  bastien44: [
    {
      artwork: "car-205-gti",
      identity: ["Peugeot", "205 GTI 1.6", 1987],
      figures: [115, 133, 9.1, 196],
      description: "Sortie de grange, remontée boulon par boulon.",
    },
  ],
  "clara.r8": [
    {
      artwork: "car-r8",
      identity: ["Audi", "R8 V8", 2008],
      figures: [420, 430, 4.6, 301],
      description: "Plaquettes et liquide de frein de piste, le reste est d’origine.",
    },
  ],
  "hugo.racer": [
    {
      artwork: "moto-cafe-racer",
      identity: ["Honda", "CB 750 Four", 1974],
      figures: [67, 60, null, 200],
      description: "La seule que j’ai terminée. Enfin, presque.",
    },
  ],
  "amelie.rally": [
    {
      artwork: "car-impreza-wrx-sti",
      identity: ["Subaru", "Impreza WRX STI 2.5", 2006],
      figures: [280, 392, 5.4, 255],
      description: "Notre voiture de reconnaissances.",
    },
  ],
  "gerard.ds": [
    {
      artwork: "car-ds",
      identity: ["Citroën", "DS 21 Pallas", 1969],
      figures: [106, 167, null, 178],
      description: "Sphères neuves, tapis volant garanti.",
    },
  ],
  "nina.roadster": [
    {
      artwork: "car-mx5-na",
      identity: ["Mazda", "MX-5 NA 1.8", 1995],
      figures: [131, 152, 8.6, 197],
      description: "Une tonne, un différentiel à glissement limité et rien de plus.",
    },
  ],
  "theo.m3": [
    {
      artwork: "car-m3-e30",
      identity: ["BMW", "M3 E30 Evolution II", 1988],
      figures: [220, 245, 6.7, 243],
      description: "Un tour du Bugatti à chaque anniversaire.",
    },
  ],
  "lucie.z": [
    {
      artwork: "moto-roadster",
      identity: ["Kawasaki", "Z800", 2015],
      figures: [113, 83, 3.6, 230],
      description: "Poignées chauffantes, évidemment.",
    },
  ],
  "antoine.r5": [
    {
      artwork: "car-r5-turbo",
      identity: ["Renault", "5 Turbo 2", 1984],
      figures: [160, 221, 6.9, 205],
      description: "Deux ans de carrosserie pour retrouver ses ailes.",
    },
  ],
  "maite.eh": [
    {
      artwork: "moto-adventure",
      identity: ["KTM", "1290 Super Adventure R", 2021],
      figures: [160, 138, null, null],
      description: "De la plage aux crêtes d’Iraty dans la même matinée.",
    },
  ],
};
