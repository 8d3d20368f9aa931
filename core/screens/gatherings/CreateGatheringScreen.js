import { GatheringForm } from "@core/gatherings/components/GatheringForm";
import { buildDefaultValues } from "@core/gatherings/formValues";
import { useCreateGathering } from "@core/gatherings/hooks";
import { useGeneratedId } from "@core/lib/session";
import { showToast } from "@core/lib/toast";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function CreateGatheringScreen({ navigation }) {
  const { t } = useTranslation();
  const gatheringId = useGeneratedId();
  const createGathering = useCreateGathering();
  const [defaultValues] = useState(() => buildDefaultValues(Date.now()));

  function showGathering() {
    showToast(t("gatherings.form.published"));
    navigation.replace("GatheringDetail", { gatheringId });
  }

  return (
    <GatheringForm
      title={t("gatherings.form.createTitle")}
      submitLabel={t("common.publish")}
      gatheringId={gatheringId}
      defaultValues={defaultValues}
      saveGathering={createGathering}
      onSaved={showGathering}
    />
  );
}
