export function buildEnglishTerms(contactEmail) {
  return {
    title: "Terms of use",
    revision: "Version of 8 January 2027",
    sections: [
      {
        heading: "The service",
        paragraphs: [
          "Pleins Phares is a free app for car and motorcycle enthusiasts in France. It lets you find and publish meets, show your vehicles, share stories, publish listings and exchange messages. By creating an account, you accept these terms.",
        ],
      },
      {
        heading: "Your account",
        paragraphs: [
          "You must be 15 or over. You keep your password secret and are responsible for the use of your account. Anyone who can unlock your phone can open the accounts saved on it.",
          "You must not impersonate another person, a club or a brand. The certification badge is granted by a moderator; it guarantees neither a meet nor a sale.",
        ],
      },
      {
        heading: "Your content",
        paragraphs: [
          "You keep your rights to what you publish. You allow us, free of charge and for as long as the content is online, to host it, adapt its format and display it in the app and on its share pages.",
          "Publish only content to which you hold the rights, with the consent of anyone who can be recognised.",
        ],
      },
      {
        heading: "What is forbidden",
        paragraphs: [
          "You must not organise or promote street racing, stunt riding or any dangerous driving on public roads.",
          "Also forbidden: harassment, threats, hate speech, sexual or violent content, scams, spam, disclosing other people's personal data, automated data collection and any unlawful content. None of this is tolerated.",
        ],
      },
      {
        heading: "Meets and safety",
        paragraphs: [
          "Each meet is the responsibility of its organiser, who must obtain the consent of the venue's owner and any required declarations, permits and insurance. Pleins Phares neither organises nor verifies meets.",
          "Respect the highway code and local residents. Never use the app while driving.",
        ],
      },
      {
        heading: "Listings",
        paragraphs: [
          "The seller is responsible for the accuracy of a listing and must be entitled to sell the vehicle. Pleins Phares is not a party to the sale, inspects no vehicle and handles no payment. See the vehicle and its papers before you pay.",
        ],
      },
      {
        heading: "Reports and moderation",
        paragraphs: [
          `You can block a member and report a profile or content. A moderator reviews reports, and may hide content or suspend an account that breaks these terms. The author is told the reason and can contest the decision at ${contactEmail}.`,
        ],
      },
      {
        heading: "Availability and termination",
        paragraphs: [
          "The service may be interrupted, for maintenance in particular. You can delete your account at any time in Settings. These terms may change; their date is at the top of this page.",
        ],
      },
      {
        heading: "Governing law and contact",
        paragraphs: [
          `These terms are governed by French law, without prejudice to your rights as a consumer. For any question, write to ${contactEmail}.`,
        ],
      },
    ],
  };
}
