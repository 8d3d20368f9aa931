import { useTranslation } from "react-i18next";
import { Chip } from "./Chip";

const CATEGORIES = ["car", "moto"];

/** The car and moto filter chips. `category` is null when neither is selected. */
export function CategoryChips({ category, onChange }) {
  const { t } = useTranslation();
  return CATEGORIES.map((value) => (
    <Chip
      key={value}
      label={t(`common.categories.${value}`)}
      isSelected={value === category}
      onPress={() => onChange(value === category ? null : value)}
    />
  ));
}
