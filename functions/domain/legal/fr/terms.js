export function buildFrenchTerms(contactEmail) {
  return {
    title: "Conditions d’utilisation",
    revision: "Version du 8 janvier 2027",
    sections: [
      {
        heading: "Le service",
        paragraphs: [
          "Pleins Phares est une application gratuite pour les passionnés d’auto et de moto en France. Elle permet de trouver et de publier des rassemblements, de présenter ses véhicules, de partager des stories, de publier des annonces et d’échanger des messages. En créant un compte, vous acceptez ces conditions.",
        ],
      },
      {
        heading: "Votre compte",
        paragraphs: [
          "Vous devez avoir 15 ans ou plus. Vous gardez votre mot de passe secret et répondez de l’usage de votre compte. Toute personne qui peut déverrouiller votre téléphone peut ouvrir les comptes qui y sont enregistrés.",
          "Vous ne devez pas vous faire passer pour une autre personne, un club ou une marque. Le badge de certification est accordé par un modérateur ; il ne garantit ni un rassemblement ni une vente.",
        ],
      },
      {
        heading: "Vos contenus",
        paragraphs: [
          "Vous restez titulaire de vos droits sur ce que vous publiez. Vous nous autorisez, gratuitement et tant que le contenu est en ligne, à l’héberger, à en adapter le format et à l’afficher dans l’application et sur ses pages de partage.",
          "Ne publiez que des contenus dont vous détenez les droits, avec l’accord des personnes reconnaissables.",
        ],
      },
      {
        heading: "Ce qui est interdit",
        paragraphs: [
          "Il est interdit d’organiser ou de promouvoir des courses sauvages, des rodéos urbains ou toute conduite dangereuse sur route ouverte.",
          "Sont également interdits : le harcèlement, les menaces, les propos haineux, les contenus sexuels ou violents, les escroqueries, le spam, la diffusion des données personnelles d’autrui, la collecte automatisée de données et tout contenu illicite. Aucun de ces comportements n’est toléré.",
        ],
      },
      {
        heading: "Rassemblements et sécurité",
        paragraphs: [
          "Chaque rassemblement relève de son organisateur, à qui il revient d’obtenir l’accord du propriétaire des lieux ainsi que les déclarations, autorisations et assurances requises. Pleins Phares n’organise ni ne vérifie les rassemblements.",
          "Respectez le code de la route et les riverains. N’utilisez jamais l’application en conduisant.",
        ],
      },
      {
        heading: "Annonces",
        paragraphs: [
          "Le vendeur répond de l’exactitude de son annonce et doit avoir le droit de vendre le véhicule. Pleins Phares n’est pas partie à la vente, ne contrôle pas les véhicules et ne traite aucun paiement. Voyez le véhicule et ses papiers avant de payer.",
        ],
      },
      {
        heading: "Signalement et modération",
        paragraphs: [
          `Vous pouvez bloquer un membre et signaler un profil ou un contenu. Un modérateur examine les signalements ; il peut masquer un contenu ou suspendre un compte qui enfreint ces conditions. L’auteur est informé du motif et peut contester la décision à ${contactEmail}.`,
        ],
      },
      {
        heading: "Disponibilité et fin du service",
        paragraphs: [
          "Le service peut être interrompu, notamment pour maintenance. Vous pouvez supprimer votre compte à tout moment dans les réglages. Ces conditions peuvent évoluer ; leur date figure en tête de cette page.",
        ],
      },
      {
        heading: "Droit applicable et contact",
        paragraphs: [
          `Ces conditions sont soumises au droit français, sans préjudice de vos droits de consommateur. Pour toute question, écrivez à ${contactEmail}.`,
        ],
      },
    ],
  };
}
