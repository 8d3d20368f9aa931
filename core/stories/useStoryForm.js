import { useDiscardGuard } from "@core/components/form/useDiscardGuard";
import { useSubmit } from "@core/components/form/useSubmit";
import { useGeneratedId } from "@core/lib/session";
import { zodResolver } from "@hookform/resolvers/zod";
import { storyDraftSchema } from "@pleins-phares/functions/domain/schemas/stories";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { OVERLAY_POSITIONS } from "./appearance";
import { useCreateStory } from "./hooks";
import { useStoryUpload } from "./useStoryUpload";

const DEFAULT_VALUES = {
  audience: "public",
  caption: "",
  overlay: { text: "", style: "accent", ...OVERLAY_POSITIONS.top },
  linked_gathering_id: null,
  linked_vehicle_id: null,
};

/** The draft of a story. Submitting it uploads `media` and publishes; a failure keeps everything for a retry. */
export function useStoryForm(media, onPublished) {
  const storyId = useGeneratedId();
  const createStory = useCreateStory();
  const { progress: uploadProgress, uploadMedia } = useStoryUpload();
  const form = useForm({ defaultValues: DEFAULT_VALUES, mode: "onChange", resolver: zodResolver(storyDraftSchema) });
  const markSaved = useDiscardGuard(true);
  const [hasAttempted, setHasAttempted] = useState(false);

  const { isSubmitting, onSubmit } = useSubmit(form, async (draft) => {
    setHasAttempted(true);
    await createStory({ storyId, story: { ...draft, ...(await uploadMedia(media, draft.audience)) } });
    markSaved();
    onPublished();
  });

  return { form, uploadProgress, hasFailed: hasAttempted && !isSubmitting, isSubmitting, onSubmit };
}
