import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { Notice } from "@core/components/ui/Notice";
import { showToast } from "@core/lib/toast";
import { DECISION_APPEARANCES } from "@core/moderation/appearance";
import { useSendDecision } from "@core/moderation/hooks";
import { UserRow } from "@core/profiles/components/UserRow";
import { useProfile } from "@core/profiles/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_DECISION_REASON_LENGTH } from "@pleins-phares/functions/domain/moderation";
import { decisionReasonSchema } from "@pleins-phares/functions/domain/schemas/moderation";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function DecisionReasonScreen({ navigation, route }) {
  const { decision } = route.params;
  const { kind } = decision;
  const { t } = useTranslation();
  const { data: subject } = useProfile(decision.subjectId);
  const sendDecision = useSendDecision(decision);
  const form = useForm({ defaultValues: { reason: "" }, resolver: zodResolver(decisionReasonSchema) });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submitProps = useSubmit(form, async ({ reason }) => {
    await sendDecision({ reason });
    markSaved();
    showToast(t(`moderation.decisions.${kind}.done`));
    navigation.goBack();
  });

  return (
    <FormScreen
      isModal
      title={t(`moderation.decisions.${kind}.title`)}
      submitLabel={t(`moderation.decisions.${kind}.title`)}
      submitVariant="danger"
      {...submitProps}
    >
      <Notice
        title={t(`moderation.decisions.${kind}.warning`)}
        message={t(`moderation.decisions.${kind}.consequence`)}
        {...DECISION_APPEARANCES[kind]}
      />
      <Card>
        {subject && <UserRow user={subject} />}
        <TextField
          multiline
          control={form.control}
          name="reason"
          label={t("moderation.reason")}
          hint={t("moderation.reasonHint")}
          placeholder={t(`moderation.decisions.${kind}.placeholder`)}
          maxLength={MAX_DECISION_REASON_LENGTH}
        />
      </Card>
    </FormScreen>
  );
}
