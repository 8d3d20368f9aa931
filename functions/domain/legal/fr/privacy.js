export function buildFrenchPrivacyPolicy(contactEmail) {
  return {
    title: "Politique de confidentialité",
    revision: "Version du 8 janvier 2027",
    sections: [
      {
        heading: "L’essentiel",
        paragraphs: [
          `L’éditeur de Pleins Phares, joignable à ${contactEmail}, est responsable du traitement de vos données. Nous ne les vendons pas, et l’application ne contient ni publicité ni outil de mesure d’audience.`,
        ],
      },
      {
        heading: "Les données traitées",
        paragraphs: [
          "Pour fournir le service (exécution du contrat) : votre e-mail, votre mot de passe sous forme hachée, votre profil, vos rassemblements, véhicules, annonces, stories et messages, vos mentions J’aime, vos favoris, vos participations, vos notifications, les stories et véhicules que vous avez vus, vos amis, vos blocages, vos réglages et, si vous autorisez les notifications, les jetons de notification et d’activité en direct du téléphone.",
          "Pour protéger la communauté (intérêt légitime) : les signalements avec une copie du contenu signalé, les demandes de certification et leur justificatif, les décisions de modération et des compteurs qui limitent les abus.",
          "Une plaque saisie pour remplir une fiche est transmise au service de recherche de véhicules ; nous n’en gardons qu’une empreinte, jamais le numéro. Les coordonnées GPS des photos, vidéos et vocaux sont effacées à leur réception.",
        ],
      },
      {
        heading: "Qui voit quoi",
        paragraphs: [
          "Votre profil (nom, pseudo, photos, bio, département et nombre d’amis), votre garage, vos rassemblements et vos annonces sont visibles des autres membres. Toute personne qui a le lien d’un profil, d’un rassemblement ou d’un véhicule peut en voir un aperçu, même sans compte. Vos amis et l’organisateur peuvent voir que vous participez à un rassemblement.",
          "Une story est visible du public que vous choisissez, et son auteur sait qui l’a vue. L’auteur d’un contenu peut savoir que vous l’avez aimé. Vos messages sont visibles de leur destinataire et, s’il les signale, des modérateurs ; ils ne sont pas chiffrés de bout en bout. Votre e-mail et vos réglages ne sont montrés à aucun membre.",
        ],
      },
      {
        heading: "Position et croisements",
        paragraphs: [
          "Avec votre autorisation, la carte utilise votre position pour se centrer, sans l’envoyer à nos serveurs.",
          "Les croisements sont désactivés tant que vous n’y avez pas consenti. Une fois activés, et seulement quand l’application est ouverte, le téléphone envoie au plus toutes les 5 minutes une zone d’environ 1,2 km sur 0,6 km, jamais votre position exacte. Pour limiter les fausses positions, le serveur compare chaque zone à la précédente. Si vous définissez un périmètre dans lequel rien n’est envoyé, il n’est enregistré que sur le téléphone, jusqu’à ce que vous le retiriez.",
          "Deux membres présents dans la même zone à 15 minutes près se croisent. Chacun ne voit que le profil de l’autre, la commune et une heure arrondie. Vous ne croisez jamais un membre bloqué. Désactiver les croisements retire votre consentement et efface les zones envoyées.",
        ],
      },
      {
        heading: "Durées de conservation",
        paragraphs: [
          "Les zones et les croisements sont effacés après 7 jours. Une story est visible 24 heures ; son auteur la conserve 30 jours avec ses statistiques. Un véhicule passé dans Découvrir en est écarté 30 jours ; cette trace est effacée à votre premier balayage après ce délai. Les notifications sont effacées après 60 jours. Un fichier envoyé mais jamais publié est effacé après un jour.",
          "Un justificatif de certification est effacé dès la décision. Un signalement et sa copie du contenu sont conservés jusqu’à son examen et tant que le contenu est masqué, puis 90 jours.",
          "Les autres données sont conservées tant que votre compte existe. Sa suppression efface votre profil, vos véhicules, annonces, stories, rassemblements passés, fichiers, mentions J’aime, amitiés et croisements, ainsi que les signalements vous concernant, normalement sous deux heures. Les copies en cache d’une image publique peuvent subsister un jour de plus.",
          "Après la suppression, vos rassemblements à venir restent affichés comme annulés, sans votre nom, jusqu’à leur date de fin. Les destinataires de vos messages en gardent le texte, sans votre nom ni votre photo ; vos photos et vocaux sont effacés. Vos signalements et les décisions de modération restent consignés sous forme anonyme.",
          "Le téléphone garde une copie des derniers contenus chargés pour la lecture hors connexion. Elle est effacée quand vous vous déconnectez.",
        ],
      },
      {
        heading: "Nos prestataires",
        paragraphs: [
          "Les comptes, la base de données et les traitements sont hébergés par Google (Firebase), et les fichiers par un prestataire de stockage. Les notifications, les fonds de carte et la recherche d’adresse passent par Apple ou Google, selon votre téléphone. Certaines données, dont celles de connexion, peuvent être traitées hors de l’Union européenne, avec les garanties prévues par le RGPD.",
        ],
      },
      {
        heading: "Vos droits",
        paragraphs: [
          `Vous pouvez modifier votre profil, exporter vos données et supprimer votre compte dans les réglages. Pour exercer vos droits d’accès, de rectification, d’effacement, de limitation, d’opposition et de portabilité, ou définir le sort de vos données après votre décès, écrivez à ${contactEmail}.`,
          "Vous pouvez aussi adresser une réclamation à la CNIL (cnil.fr).",
        ],
      },
    ],
  };
}
