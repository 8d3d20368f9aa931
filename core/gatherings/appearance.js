import carCover1 from "@assets/covers/car-1.webp";
import carCover2 from "@assets/covers/car-2.webp";
import mixedCover1 from "@assets/covers/mixed-1.webp";
import mixedCover2 from "@assets/covers/mixed-2.webp";
import motoCover1 from "@assets/covers/moto-1.webp";
import motoCover2 from "@assets/covers/moto-2.webp";
import { getDefaultCoverIndex } from "@pleins-phares/functions/domain/gatherings";
import { colors } from "@themes";

export const TYPE_APPEARANCES = {
  car: { icon: "mdi:car-sports", color: colors.accent, covers: [carCover1, carCover2] },
  moto: { icon: "mdi:motorbike", color: colors.moto, covers: [motoCover1, motoCover2] },
  mixed: { icon: "mdi:flag-checkered", color: colors.mixed, covers: [mixedCover1, mixedCover2] },
};

export const PHASE_APPEARANCES = {
  ongoing: { icon: "radio-outline", color: colors.success },
  cancelled: { icon: "close-circle-outline", color: colors.danger },
  ended: { icon: "mdi:flag-checkered", color: colors.textSecondary },
};

/** Returns the bundled cover of a gathering without a photo; its id picks among the covers of its type. */
export function getDefaultCover({ id, type }) {
  return TYPE_APPEARANCES[type].covers[getDefaultCoverIndex(id)];
}
