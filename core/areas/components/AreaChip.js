import { Chip } from "@core/components/ui/Chip";
import { Icon } from "@core/components/ui/Icon";
import { colors } from "@themes";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getAreaName } from "../area";
import { AreaPicker } from "./AreaPickers";
import { DepartmentBadge } from "./DepartmentBadge";

export function AreaChip({ area, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = getAreaName(area);
  return (
    <>
      <Chip
        hasMenu
        label={name}
        aria-label={t("areas.filterLabel", { name: area.dept ? `${area.dept} ${name}` : name })}
        leading={
          area.dept ? <DepartmentBadge dept={area.dept} /> : <Icon name="location" size={17} color={colors.accent} />
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <AreaPicker area={area} onSelect={onChange} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
