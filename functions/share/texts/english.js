export const ENGLISH_TEXTS = {
  openApp: "Open in the app",
  certified: "Certified profile",
  otherLanguage: { code: "fr", name: "Français" },
  footer: { terms: "Terms", privacy: "Privacy", deletion: "Delete an account" },
  install: { title: "Don't have the app yet?", message: "Find every car and motorcycle meet in France." },
  home: {
    title: "Every car and motorcycle meet in France",
    message: "Find the next meet near you, show your garage and catch up with the enthusiasts you cross paths with.",
  },
  notFound: {
    title: "This page is no longer available",
    message: "This content was removed, or the link is incomplete.",
  },
  gathering: {
    types: { car: "Car", moto: "Moto", mixed: "Car and moto" },
    statuses: {
      ongoing: "Ongoing",
      ended: "Ended",
      cancelled: "Cancelled",
      postponed: "Postponed",
      earlier: "Brought forward",
      moved: "New venue",
    },
    organiser: "Organises this meet",
    programme: "What's on",
    formatOriginalStart: (start) => `Originally planned for ${start}.`,
    formatAttendance: (count) => `${count} going`,
  },
  profile: {
    defaultDescription: "See their garage and their meets on Pleins Phares.",
    counts: {
      vehicle_count: ["vehicle", "vehicles"],
      gathering_count: ["meet", "meets"],
      friend_count: ["friend", "friends"],
    },
  },
  vehicle: {
    figures: {
      power_hp: { label: "Power", unit: "hp" },
      torque_nm: { label: "Torque", unit: "Nm" },
      zero_to_100_s: { label: "0–100", unit: "s" },
      top_speed_kmh: { label: "Top speed", unit: "km/h" },
    },
    formatOwner: (name) => `In ${name}'s garage`,
  },
  deletion: {
    title: "Delete your account",
    inApp: {
      heading: "In the app",
      text: "Open your profile, then Settings, and choose to delete your account. You will be asked for your password.",
    },
    byEmail: {
      heading: "Without the app",
      formatText: (email) =>
        `Write to ${email} from your account's e-mail address, giving your handle. Your request is handled within one month.`,
      subject: "Deletion of my Pleins Phares account",
      action: "Request deletion",
    },
    scope: {
      heading: "What is deleted",
      text: "Your profile, vehicles, listings, stories, photos, friends, likes and crossings are erased for good. Your upcoming meets are cancelled and your messages are anonymised. The privacy policy gives the retention periods.",
    },
  },
};
