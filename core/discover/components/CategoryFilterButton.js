import { IconButton } from "@core/components/ui/IconButton";
import { PickerSheet } from "@core/components/ui/PickerSheet";
import { CATEGORY_APPEARANCES } from "@core/vehicles/appearance";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** `category` is "car", "moto" or null for both. */
export function CategoryFilterButton({ category, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = [
    { key: "all", category: null, label: t("discover.filter.all") },
    { key: "car", category: "car", label: t("common.categories.car") },
    { key: "moto", category: "moto", label: t("common.categories.moto") },
  ];
  const selectedOption = options.find((option) => option.category === category);
  const { icon, color } = CATEGORY_APPEARANCES[category] ?? { icon: "options-outline" };
  return (
    <>
      <IconButton
        isFilled
        icon={icon}
        color={color}
        label={t("discover.filter.label", { name: selectedOption.label })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t("discover.filter.title")}
          options={options}
          selectedKey={selectedOption.key}
          onSelect={(option) => onChange(option.category)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
