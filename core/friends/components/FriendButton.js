import { Button } from "@core/components/ui/Button";
import { useTranslation } from "react-i18next";
import { useFriendship } from "../useFriendship";

/** The main action for the current status of the friendship with `user`. Other props go to Button. */
export function FriendButton({ user, ...buttonProps }) {
  const { t } = useTranslation();
  const { status, isPending, sendRequest, acceptRequest, confirmCancellation, confirmRemoval } = useFriendship(user);
  const propsByStatus = {
    none: { icon: "person-add", label: t("friends.add"), onPress: sendRequest },
    incoming: { icon: "checkmark", label: t("friends.accept"), onPress: acceptRequest },
    outgoing: { variant: "secondary", icon: "time-outline", label: t("friends.pending"), onPress: confirmCancellation },
    accepted: { variant: "secondary", icon: "mdi:account-check", label: t("friends.title"), onPress: confirmRemoval },
  };
  return <Button isLoading={isPending} {...propsByStatus[status]} {...buttonProps} />;
}
