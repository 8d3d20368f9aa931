// The texts that the operating system shows, in the language of the phone.

/** The texts of the iOS permission dialogs, by language and Info.plist key. */
export const PERMISSION_TEXTS = {
  fr: {
    NSCalendarsFullAccessUsageDescription:
      "Pleins Phares accède à ton calendrier pour y ajouter les rassos que tu choisis.",
    NSCalendarsUsageDescription: "Pleins Phares accède à ton calendrier pour y ajouter les rassos que tu choisis.",
    NSCameraUsageDescription:
      "Pleins Phares utilise l’appareil photo pour photographier tes véhicules, tes rassos et tes stories.",
    NSLocationWhenInUseUsageDescription:
      "Pleins Phares utilise ta position pour afficher les rassos autour de toi et, si tu les actives, tes croisements.",
    NSMicrophoneUsageDescription: "Pleins Phares utilise le micro pour tes vocaux et le son de tes vidéos.",
    NSMotionUsageDescription: "Pleins Phares ne lit pas tes données de mouvement.",
    NSPhotoLibraryUsageDescription: "Pleins Phares accède aux photos et aux vidéos que tu choisis de publier.",
  },
  en: {
    NSCalendarsFullAccessUsageDescription: "Pleins Phares accesses your calendar to add the meets you choose.",
    NSCalendarsUsageDescription: "Pleins Phares accesses your calendar to add the meets you choose.",
    NSCameraUsageDescription: "Pleins Phares uses the camera for photos of your vehicles, meets and stories.",
    NSLocationWhenInUseUsageDescription:
      "Pleins Phares uses your location to show meets near you and, if you turn them on, your crossings.",
    NSMicrophoneUsageDescription:
      "Pleins Phares uses the microphone for your voice notes and the sound of your videos.",
    NSMotionUsageDescription: "Pleins Phares does not read your motion data.",
    NSPhotoLibraryUsageDescription: "Pleins Phares accesses the photos and videos you choose to post.",
  },
};

/** The texts of the widget galleries, by language and Android string name. */
export const WIDGET_TEXTS = {
  fr: {
    widget_label: "Prochain rasso",
    widget_description: "Ton prochain rasso enregistré, tes messages et tes notifications.",
  },
  en: {
    widget_label: "Next meet",
    widget_description: "Your next saved meet, your messages and your notifications.",
  },
};
