import { QueryList } from "@core/components/layout/QueryList";
import { EmptyState } from "@core/components/ui/EmptyState";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { useSession } from "@core/lib/session";
import { useNow } from "@core/lib/useNow";
import { useTranslation } from "react-i18next";
import { usePendingRequests } from "../hooks";
import { RequestCard } from "./RequestCard";

/** Leaves out the request of the moderator, who cannot decide it. */
export function RequestList() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const now = useNow();
  const query = usePendingRequests();
  return (
    <QueryList
      query={query}
      items={query.data?.filter((request) => request.user_id !== userId)}
      renderItem={({ item }) => <RequestCard request={item} now={now} />}
      skeleton={<ListSkeleton isPictureRound pictureSize={44} />}
      empty={
        <EmptyState
          icon="mdi:check-decagram-outline"
          title={t("moderation.queue.requests.empty")}
          message={t("moderation.queue.requests.emptyHint")}
        />
      }
    />
  );
}
