import { formatDepartment } from "@core/areas/area";
import { DepartmentPicker } from "@core/areas/components/AreaPickers";
import { useAction } from "@core/lib/useWrite";
import { useOwnProfile, useUpdateProfile } from "@core/profiles/hooks";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SettingsRow } from "./SettingsRow";

export function HomeDepartmentRow() {
  const { t } = useTranslation();
  const { home_dept: homeDept } = useOwnProfile();
  const { runAction: updateProfile, isPending } = useAction(useUpdateProfile());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="location-outline"
        title={t("profiles.homeDepartment")}
        subtitle={homeDept ? formatDepartment(homeDept) : t("settings.noDepartment")}
        isLoading={isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DepartmentPicker
          dept={homeDept}
          onSelect={(dept) => updateProfile({ home_dept: dept })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
