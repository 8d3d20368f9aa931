import { SelectField } from "@core/components/form/SelectField";
import { findDepartment } from "@pleins-phares/functions/domain/areas";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DepartmentPicker } from "./AreaPickers";
import { DepartmentBadge } from "./DepartmentBadge";

/** A react-hook-form field that holds a département code, or null. */
export function DepartmentField({ control, name, label, onSelect }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { ref, value: dept, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function selectDepartment(code) {
    onChange(code);
    onSelect?.(code);
  }

  return (
    <>
      <SelectField
        ref={ref}
        label={label ?? t("areas.department")}
        text={findDepartment(dept)?.name}
        accessibleText={dept && `${dept} ${findDepartment(dept).name}`}
        placeholder={t("common.choose")}
        leading={dept && <DepartmentBadge dept={dept} />}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DepartmentPicker dept={dept} onSelect={selectDepartment} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
