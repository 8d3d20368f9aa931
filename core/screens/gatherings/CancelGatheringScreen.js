import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { Notice } from "@core/components/ui/Notice";
import { useCancelGathering } from "@core/gatherings/hooks";
import { showToast } from "@core/lib/toast";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_CANCELLATION_REASON_LENGTH } from "@pleins-phares/functions/domain/gatherings";
import { cancelGatheringSchema } from "@pleins-phares/functions/domain/schemas/gatherings";
import { colors } from "@themes";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function CancelGatheringScreen({ navigation, route }) {
  const { t } = useTranslation();
  const cancelGathering = useCancelGathering();
  const form = useForm({
    defaultValues: { gatheringId: route.params.gatheringId, cancellationReason: "" },
    resolver: zodResolver(cancelGatheringSchema),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submitProps = useSubmit(form, async (cancellation) => {
    await cancelGathering(cancellation);
    markSaved();
    showToast(t("gatherings.cancel.done"));
    navigation.goBack();
  });

  return (
    <FormScreen
      isModal
      title={t("gatherings.cancel.action")}
      submitLabel={t("gatherings.cancel.confirm")}
      submitVariant="danger"
      {...submitProps}
    >
      <Notice
        icon="warning-outline"
        color={colors.danger}
        title={t("gatherings.cancel.warning")}
        message={t("gatherings.cancel.consequence")}
      />
      <Card>
        <TextField
          multiline
          control={form.control}
          name="cancellationReason"
          label={t("gatherings.cancel.reason")}
          placeholder={t("gatherings.cancel.reasonPlaceholder")}
          maxLength={MAX_CANCELLATION_REASON_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
