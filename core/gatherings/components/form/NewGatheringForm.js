import { useGeneratedId } from "@core/lib/session";
import { showToast } from "@core/lib/toast";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { buildDefaultValues, buildDuplicateValues } from "../../formValues";
import { useCreateGathering, useCreateGatheringSeries } from "../../hooks";
import { GatheringForm } from "./GatheringForm";
import { RecurrenceField } from "./RecurrenceField";

const INITIAL_RECURRENCE = { frequency: null, dateCount: 6 };

/** The screen that publishes one date or a series. It is filled from `sourceGathering` when there is one. */
export function NewGatheringForm({ sourceGathering }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gatheringId = useGeneratedId();
  const createGathering = useCreateGathering();
  const createGatheringSeries = useCreateGatheringSeries();
  const [recurrence, setRecurrence] = useState(INITIAL_RECURRENCE);
  const [defaultValues] = useState(() =>
    sourceGathering ? buildDuplicateValues(sourceGathering, Date.now()) : buildDefaultValues(Date.now()),
  );

  const singleDateProps = {
    submitLabel: t("common.publish"),
    saveGathering: (gathering) => createGathering({ gatheringId, gathering }),
    onSaved() {
      showToast(t("gatherings.form.published"));
      navigation.replace("GatheringDetail", { gatheringId });
    },
  };
  const seriesProps = {
    submitLabel: t("gatherings.recurrence.publish", recurrence),
    saveGathering: (gathering) => createGatheringSeries({ gatheringId, gathering, recurrence }),
    onSaved() {
      showToast(t("gatherings.recurrence.published", recurrence));
      navigation.popTo("MyGatherings", { period: "upcoming" });
    },
  };

  return (
    <GatheringForm
      title={t("gatherings.form.createTitle")}
      gatheringId={gatheringId}
      defaultValues={defaultValues}
      renderScheduleFooter={(control) => (
        <RecurrenceField control={control} recurrence={recurrence} onChange={setRecurrence} />
      )}
      {...(recurrence.frequency ? seriesProps : singleDateProps)}
    />
  );
}
