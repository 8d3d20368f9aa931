export function buildEnglishPrivacyPolicy(contactEmail) {
  return {
    title: "Privacy policy",
    revision: "Version of 8 January 2027",
    sections: [
      {
        heading: "In short",
        paragraphs: [
          `The publisher of Pleins Phares, who can be reached at ${contactEmail}, is the controller of your data. We do not sell it, and the app contains no advertising and no analytics.`,
        ],
      },
      {
        heading: "The data we process",
        paragraphs: [
          "To provide the service (performance of the contract): your e-mail, your password in hashed form, your profile, your meets, vehicles, listings, stories and messages, your likes, your favourites, the meets you are going to, your notifications, the stories and vehicles you have seen, your friends, your blocks, your settings and, if you allow notifications, the phone's notification and Live Activity tokens.",
          "To protect the community (legitimate interest): reports with a copy of the reported content, certification requests and their proof, moderation decisions, and counters that limit abuse.",
          "A plate entered to fill in a vehicle is sent to the vehicle lookup service; we keep only a hash of it, never the number. GPS coordinates are removed from photos, videos and voice notes when we receive them.",
        ],
      },
      {
        heading: "Who sees what",
        paragraphs: [
          "Your profile (name, handle, photos, bio, département and number of friends), garage, meets and listings are visible to other members. Anyone with the link to a profile, a meet or a vehicle can see a preview of it, even without an account. Your friends and the organiser can see that you are going to a meet.",
          "A story is visible to the audience you choose, and its author knows who viewed it. The author of content can learn that you liked it. Your messages are visible to their recipient and, if the recipient reports them, to moderators; they are not end-to-end encrypted. Your e-mail and settings are shown to no member.",
        ],
      },
      {
        heading: "Location and crossings",
        paragraphs: [
          "With your permission, the map uses your position to centre itself, without sending it to our servers.",
          "Crossings are off until you consent to them. Once they are on, and only while the app is open, the phone sends an area of about 1.2 km by 0.6 km at most every 5 minutes, never your exact position. To limit false positions, the server compares each area with the previous one. If you set a zone in which nothing is sent, it is stored only on the phone, until you remove it.",
          "Two members in the same area within 15 minutes cross. Each sees only the other's profile, the commune and a rounded time. You never cross a blocked member. Turning crossings off withdraws your consent and deletes the areas you sent.",
        ],
      },
      {
        heading: "How long we keep it",
        paragraphs: [
          "Areas and crossings are deleted after 7 days. A story is visible for 24 hours; its author keeps it with its statistics for 30 days. A vehicle passed in Discover stays out of the deck for 30 days; that record is dropped at your next swipe after that. Notifications are deleted after 60 days. A file that was uploaded but never published is deleted after one day.",
          "A certification proof is deleted as soon as the request is decided. A report and its copy of the content are kept until it is reviewed and for as long as the content is hidden, then for 90 days.",
          "Other data is kept for as long as your account exists. Deleting it removes your profile, vehicles, listings, stories, past meets, files, likes, friendships, crossings and the reports about you, normally within two hours. Cached copies of a public picture can last one more day.",
          "After a deletion, your upcoming meets stay visible as cancelled, without your name, until their end date. The recipients of your messages keep their text, without your name or picture; your photos and voice notes are removed. Your reports and moderation decisions remain on record, anonymised.",
          "The phone keeps a copy of the content last loaded, for reading offline. It is deleted when you sign out.",
        ],
      },
      {
        heading: "Our providers",
        paragraphs: [
          "Accounts, the database and processing are hosted by Google (Firebase), and files by a storage provider. Notifications, base maps and address lookup go through Apple or Google, depending on your phone. Some data, including sign-in data, may be processed outside the European Union, with the safeguards that the GDPR provides for.",
        ],
      },
      {
        heading: "Your rights",
        paragraphs: [
          `You can edit your profile, export your data and delete your account in Settings. To exercise your rights of access, rectification, erasure, restriction, objection and portability, or to say what happens to your data after your death, write to ${contactEmail}.`,
          "You can also lodge a complaint with the CNIL (cnil.fr).",
        ],
      },
    ],
  };
}
