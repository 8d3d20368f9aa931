import { DepartmentBadge } from "@core/areas/components/DepartmentBadge";
import { SelectField } from "@core/components/form/SelectField";
import { PickerSheet } from "@core/components/ui/PickerSheet";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

function buildOption(commune) {
  return {
    key: `${commune.dept} ${commune.name}`,
    label: commune.name,
    leading: <DepartmentBadge dept={commune.dept} />,
    commune,
  };
}

/** Picks one of the `communes` that the postal code serves. */
export function CommuneField({ control, communes, isPickerOpen, onPickerToggle, onSelect }) {
  const { t } = useTranslation();
  const {
    field: { ref, value: name },
    fieldState: { error },
  } = useController({ control, name: "commune" });
  const dept = useWatch({ control, name: "dept" });
  const hasCommunes = communes.length > 0;
  return (
    <>
      <SelectField
        ref={ref}
        label={t("gatherings.form.commune")}
        text={name}
        accessibleText={dept && `${dept} ${name}`}
        placeholder={t(hasCommunes ? "common.choose" : "gatherings.form.communePlaceholder")}
        leading={dept && <DepartmentBadge dept={dept} />}
        error={hasCommunes ? error : undefined}
        disabled={!hasCommunes}
        onPress={() => onPickerToggle(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t("gatherings.form.communePickerTitle")}
          searchLabel={t("gatherings.form.searchCommune")}
          options={communes.map(buildOption)}
          selectedKey={`${dept} ${name}`}
          onSelect={(option) => onSelect(option.commune)}
          onClose={() => onPickerToggle(false)}
        />
      )}
    </>
  );
}
