import { IntroPage } from "@core/components/layout/IntroPage";
import { useTranslation } from "react-i18next";
import { useEnableCrossings } from "../hooks";
import { CrossingGuarantees } from "./CrossingGuarantees";
import { RadarPictures } from "./RadarPictures";

/** Explains crossings before the system's permission prompt. `onDone` follows either answer. */
export function CrossingConsent({ onDone }) {
  const { t } = useTranslation();
  const { runAction: enableCrossings, isPending } = useEnableCrossings(onDone);
  return (
    <IntroPage
      icon="mdi:radar"
      overlay={<RadarPictures />}
      title={t("crossings.consentTitle")}
      action={{ label: t("crossings.enable"), isLoading: isPending, onPress: enableCrossings }}
      secondaryAction={{ label: t("common.later"), disabled: isPending, onPress: onDone }}
    >
      <CrossingGuarantees />
    </IntroPage>
  );
}
