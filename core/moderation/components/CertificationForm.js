import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { EmptyState } from "@core/components/ui/EmptyState";
import { useGeneratedId } from "@core/lib/session";
import { useUploads } from "@core/media/hooks";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_CERTIFICATION_REASON_LENGTH } from "@pleins-phares/functions/domain/moderation";
import { certificationReasonSchema } from "@pleins-phares/functions/domain/schemas/moderation";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRequestCertification } from "../hooks";
import { ProofField } from "./ProofField";

export function CertificationForm() {
  const { t } = useTranslation();
  const requestId = useGeneratedId();
  const requestCertification = useRequestCertification();
  const form = useForm({ defaultValues: { reason: "" }, resolver: zodResolver(certificationReasonSchema) });
  const uploads = useUploads("certification_proof");
  useDiscardGuard(form.formState.isDirty || uploads.isDirty);
  const submitProps = useSubmit(form, async ({ reason }) => {
    const [proofUrl = null] = await uploads.resolveUrls();
    await requestCertification({ requestId, reason, proofUrl });
  });

  return (
    <FormScreen
      title={t("moderation.certification.title")}
      submitLabel={t("moderation.certification.submit")}
      {...submitProps}
    >
      <EmptyState
        isCompact
        icon="mdi:check-decagram"
        title={t("moderation.certification.eligible.title")}
        message={t("moderation.certification.eligible.message")}
      />
      <Card>
        <TextField
          multiline
          control={form.control}
          name="reason"
          label={t("moderation.certification.reason")}
          placeholder={t("moderation.certification.reasonPlaceholder")}
          maxLength={MAX_CERTIFICATION_REASON_LENGTH}
        />
      </Card>
      <Card>
        <ProofField uploads={uploads} />
      </Card>
    </FormScreen>
  );
}
