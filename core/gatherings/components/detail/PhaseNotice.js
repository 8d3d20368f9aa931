import { Notice } from "@core/components/ui/Notice";
import { useNow } from "@core/lib/useNow";
import { getGatheringPhase } from "@pleins-phares/functions/domain/gatherings";
import { useTranslation } from "react-i18next";
import { PHASE_APPEARANCES } from "../../appearance";
import { ChangeNotice } from "./ChangeNotice";

export function PhaseNotice({ gathering }) {
  const { t } = useTranslation();
  const phase = getGatheringPhase(gathering, useNow());
  if (phase === "upcoming") {
    return <ChangeNotice gathering={gathering} />;
  }
  const message = phase === "cancelled" ? gathering.cancellation_reason : t(`gatherings.detail.${phase}`);
  return <Notice title={t(`gatherings.phases.${phase}`)} message={message} {...PHASE_APPEARANCES[phase]} />;
}
