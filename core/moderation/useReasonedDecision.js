import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DECISION_APPEARANCES } from "./appearance";

/** For a `decision` that needs a reason: returns the props of the Button that opens its form. */
export function useReasonedDecision(decision) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t(`moderation.decisions.${decision.kind}.action`),
    icon: DECISION_APPEARANCES[decision.kind].icon,
    onPress: () => navigation.navigate("DecisionReason", { decision }),
  };
}
