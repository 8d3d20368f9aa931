import { Icon } from "@core/components/ui/Icon";
import { PickerSheet } from "@core/components/ui/PickerSheet";
import { useOwnProfile } from "@core/profiles/hooks";
import { DEPARTMENTS, REGIONS } from "@pleins-phares/functions/domain/areas";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";
import { ALL_FRANCE } from "../area";
import { isDepartmentInArea } from "../areaFilters";
import { DepartmentBadge } from "./DepartmentBadge";

function buildOption(area, label, leading) {
  return { key: JSON.stringify(area), area, label, leading, keywords: area.dept };
}

const DEPARTMENT_OPTIONS = DEPARTMENTS.map(({ code, name }) =>
  buildOption({ dept: code }, name, <DepartmentBadge dept={code} />),
);
const REGION_OPTIONS = REGIONS
  // An overseas region is a single département of the same name.
  .filter(({ code }) => DEPARTMENTS.filter(({ region }) => region === code).length > 1)
  .map(({ code, name }) =>
    buildOption({ region: code }, name, <Icon name="map-outline" size={25} color={colors.textSecondary} />),
  );

export function DepartmentPicker({ dept, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <PickerSheet
      title={t("areas.department")}
      searchLabel={t("areas.searchDepartment")}
      options={DEPARTMENT_OPTIONS}
      selectedKey={JSON.stringify({ dept })}
      onSelect={(option) => onSelect(option.area.dept)}
      onClose={onClose}
    />
  );
}

/** Picks all of France, a département or a region. Those of the user's home come first. */
export function AreaPicker({ area, onSelect, onClose }) {
  const { t } = useTranslation();
  const { home_dept: homeDept } = useOwnProfile();
  const options = [...DEPARTMENT_OPTIONS, ...REGION_OPTIONS];
  const homeOptions = homeDept ? options.filter((option) => isDepartmentInArea(homeDept, option.area)) : [];
  const allFranceOption = buildOption(
    ALL_FRANCE,
    t("areas.allFrance"),
    <Icon name="location" size={25} color={colors.accent} />,
  );
  return (
    <PickerSheet
      title={t("areas.pickerTitle")}
      searchLabel={t("areas.searchArea")}
      options={[...new Set([allFranceOption, ...homeOptions, ...options])]}
      selectedKey={JSON.stringify(area)}
      onSelect={(option) => onSelect(option.area)}
      onClose={onClose}
    />
  );
}
