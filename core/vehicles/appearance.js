import { colors } from "@themes";

export const CATEGORY_APPEARANCES = {
  car: { icon: "mdi:car-sports", color: colors.accent },
  moto: { icon: "mdi:motorbike", color: colors.moto },
};
