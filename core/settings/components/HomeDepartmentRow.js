import { DepartmentPicker } from "@core/areas/components/AreaPickers";
import { useAction } from "@core/lib/useWrite";
import { DepartmentLabel } from "@core/profiles/components/DepartmentLabel";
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
        subtitle={!homeDept && t("settings.noDepartment")}
        isLoading={isPending}
        onPress={() => setIsPickerOpen(true)}
      >
        {homeDept && <DepartmentLabel dept={homeDept} />}
      </SettingsRow>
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
