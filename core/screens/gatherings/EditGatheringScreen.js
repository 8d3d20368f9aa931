import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { Notice } from "@core/components/ui/Notice";
import { GatheringForm } from "@core/gatherings/components/form/GatheringForm";
import { convertToFormValues } from "@core/gatherings/formValues";
import { useGathering, useUpdateGathering } from "@core/gatherings/hooks";
import { showToast } from "@core/lib/toast";
import { useTranslation } from "react-i18next";

export default function EditGatheringScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const query = useGathering(gatheringId);
  const updateGathering = useUpdateGathering(gatheringId);
  const gathering = query.data;

  function closeForm() {
    showToast(t("common.changesSaved"));
    navigation.goBack();
  }

  if (!gathering) {
    return <DocumentFallback query={query} removedTitle={t("gatherings.removed")} />;
  }
  return (
    <GatheringForm
      title={t("gatherings.edit")}
      submitLabel={t("common.saveChanges")}
      gatheringId={gatheringId}
      defaultValues={convertToFormValues(gathering)}
      previousStartsAt={gathering.starts_at}
      renderScheduleFooter={() => (
        <Notice
          icon="notifications-outline"
          title={t("gatherings.changes.formTitle")}
          message={t("gatherings.changes.formMessage")}
        />
      )}
      saveGathering={(input) => updateGathering({ storedGathering: gathering, gathering: input })}
      onSaved={closeForm}
    />
  );
}
