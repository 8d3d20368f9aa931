import { DocumentFallback } from "@core/components/layout/DocumentFallback";
import { Notice } from "@core/components/ui/Notice";
import { GatheringForm } from "@core/gatherings/components/GatheringForm";
import { convertToFormValues } from "@core/gatherings/formValues";
import { useGathering, useUpdateGathering } from "@core/gatherings/hooks";
import { showToast } from "@core/lib/toast";
import { useTranslation } from "react-i18next";

export default function EditGatheringScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useGathering(route.params.gatheringId);
  const updateGathering = useUpdateGathering();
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
      gatheringId={gathering.id}
      defaultValues={convertToFormValues(gathering)}
      previousStartsAt={gathering.starts_at}
      renderScheduleFooter={() => (
        <Notice
          icon="notifications-outline"
          title={t("gatherings.changes.formTitle")}
          message={t("gatherings.changes.formMessage")}
        />
      )}
      saveGathering={updateGathering}
      onSaved={closeForm}
    />
  );
}
