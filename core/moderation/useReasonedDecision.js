import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { DECISION_APPEARANCES } from "./appearance";

/** For a decision of `kind` that needs a reason: returns the props of the Button that opens the form of `command`. */
export function useReasonedDecision(kind, command) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t(`moderation.decisions.${kind}.action`),
    icon: DECISION_APPEARANCES[kind].icon,
    onPress: () => navigation.navigate("DecisionReason", { kind, command }),
  };
}
