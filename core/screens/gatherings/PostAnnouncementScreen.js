import { FormScreen } from "@core/components/form/FormScreen";
import { TextField } from "@core/components/form/TextField";
import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { Card } from "@core/components/ui/Card";
import { Notice } from "@core/components/ui/Notice";
import { usePostAnnouncement } from "@core/gatherings/hooks";
import { useGeneratedId } from "@core/lib/session";
import { showToast } from "@core/lib/toast";
import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_ANNOUNCEMENT_LENGTH, MAX_DAILY_ANNOUNCEMENT_COUNT } from "@pleins-phares/functions/domain/gatherings";
import { postAnnouncementSchema } from "@pleins-phares/functions/domain/schemas/gatherings";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function PostAnnouncementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { gatheringId } = route.params;
  const announcementId = useGeneratedId();
  const postAnnouncement = usePostAnnouncement(gatheringId);
  const form = useForm({
    defaultValues: { gatheringId, announcementId, text: "" },
    resolver: zodResolver(postAnnouncementSchema),
  });
  const markSaved = useDiscardGuard(form.formState.isDirty);
  const submitProps = useSubmit(form, async (announcement) => {
    await postAnnouncement(announcement);
    markSaved();
    showToast(t("gatherings.announcements.done"));
    navigation.goBack();
  });

  return (
    <FormScreen isModal title={t("gatherings.announcements.post")} submitLabel={t("common.publish")} {...submitProps}>
      <Card>
        <TextField
          multiline
          autoFocus
          control={form.control}
          name="text"
          label={t("gatherings.announcements.text")}
          placeholder={t("gatherings.announcements.placeholder")}
          maxLength={MAX_ANNOUNCEMENT_LENGTH}
        />
      </Card>
      <Notice
        icon="megaphone-outline"
        title={t("gatherings.announcements.audience")}
        message={t("gatherings.announcements.limit", { maxCount: MAX_DAILY_ANNOUNCEMENT_COUNT })}
      />
    </FormScreen>
  );
}
