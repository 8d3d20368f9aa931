export const FRENCH_TEXTS = {
  openApp: "Ouvrir dans l’appli",
  certified: "Profil certifié",
  otherLanguage: { code: "en", name: "English" },
  footer: { terms: "Conditions", privacy: "Confidentialité", deletion: "Supprimer un compte" },
  install: { title: "Pas encore l’appli\u00a0?", message: "Tous les rassos de France t’y attendent." },
  home: {
    title: "Tous les rassos auto et moto de France",
    message: "Trouve le prochain rasso près de chez toi, montre ton garage et retrouve les passionnés que tu croises.",
  },
  notFound: {
    title: "Cette page n’est plus disponible",
    message: "Ce contenu a été supprimé, ou le lien est incomplet.",
  },
  gathering: {
    types: { car: "Auto", moto: "Moto", mixed: "Auto et moto" },
    statuses: {
      ongoing: "En cours",
      ended: "Terminé",
      cancelled: "Annulé",
      postponed: "Reporté",
      earlier: "Avancé",
      moved: "Nouveau lieu",
    },
    organiser: "Organise ce rasso",
    programme: "Au programme",
    formatOriginalStart: (start) => `Initialement prévu ${start}.`,
    formatAttendance: (count) => (count === 1 ? "1 y va" : `${count} y vont`),
  },
  profile: {
    defaultDescription: "Découvre son garage et ses rassos sur Pleins Phares.",
    counts: {
      vehicle_count: ["véhicule", "véhicules"],
      gathering_count: ["rasso", "rassos"],
      friend_count: ["ami", "amis"],
    },
  },
  vehicle: {
    figures: {
      power_hp: { label: "Puissance", unit: "ch" },
      torque_nm: { label: "Couple", unit: "Nm" },
      zero_to_100_s: { label: "0 à 100", unit: "s" },
      top_speed_kmh: { label: "Vitesse max", unit: "km/h" },
    },
    formatOwner: (name) => `Dans le garage de ${name}`,
  },
  deletion: {
    title: "Supprimer votre compte",
    inApp: {
      heading: "Depuis l’application",
      text: "Ouvrez votre profil, puis les réglages, et choisissez de supprimer votre compte. Votre mot de passe vous sera demandé.",
    },
    byEmail: {
      heading: "Sans l’application",
      formatText: (email) =>
        `Écrivez à ${email} depuis l’adresse e-mail de votre compte, en indiquant votre pseudo. Votre demande est traitée sous un mois.`,
      subject: "Suppression de mon compte Pleins Phares",
      action: "Demander la suppression",
    },
    scope: {
      heading: "Ce qui est supprimé",
      text: "Votre profil, vos véhicules, annonces, stories, photos, amis, mentions J’aime et croisements sont effacés définitivement. Vos rassemblements à venir sont annulés et vos messages anonymisés. La politique de confidentialité précise les durées de conservation.",
    },
  },
};
