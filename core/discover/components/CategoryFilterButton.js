import { Icon } from "@core/components/ui/Icon";
import { IconButton } from "@core/components/ui/IconButton";
import { PickerSheet } from "@core/components/ui/PickerSheet";
import { CATEGORY_APPEARANCES } from "@core/vehicles/appearance";
import { useState } from "react";
import { useTranslation } from "react-i18next";

const ALL_KEY = "all";
const APPEARANCES = { [ALL_KEY]: { icon: "options-outline" }, ...CATEGORY_APPEARANCES };

/** `category` is "car", "moto" or null for both. */
export function CategoryFilterButton({ category, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = Object.entries(APPEARANCES).map(([key, { icon, color }]) => ({
    key,
    label: t(key === ALL_KEY ? "discover.filter.all" : `common.categories.${key}`),
    leading: <Icon name={icon} color={color} />,
  }));
  const selectedOption = options.find(({ key }) => key === (category ?? ALL_KEY));
  return (
    <>
      <IconButton
        isFilled
        {...APPEARANCES[selectedOption.key]}
        label={t("discover.filter.label", { name: selectedOption.label })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t("discover.filter.title")}
          options={options}
          selectedKey={selectedOption.key}
          onSelect={({ key }) => onChange(key === ALL_KEY ? null : key)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
