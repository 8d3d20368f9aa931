import { Screen } from "@core/components/layout/Screen";
import { ScreenHeader } from "@core/components/layout/ScreenHeader";
import { EmptyState } from "@core/components/ui/EmptyState";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useIsModerator } from "../hooks";

/** A stack screen that shows `trailing` and `children` only for as long as the user is a moderator. */
export function ModeratorScreen({ title, trailing, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  return (
    <Screen>
      <ScreenHeader title={title} trailing={isModerator && trailing} />
      {isModerator ? (
        children
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t("moderation.queue.forbidden")}
          message={t("moderation.queue.forbiddenHint")}
          action={{ label: t("states.goBack"), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
