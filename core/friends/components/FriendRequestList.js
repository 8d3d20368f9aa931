import { EmptyState } from "@core/components/ui/EmptyState";
import { FilterChips } from "@core/components/ui/FilterChips";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useRelatedUsers } from "../hooks";
import { UserList } from "./UserList";

const INDEX_FIELDS_BY_DIRECTION = { incoming: "incoming_request_ids", outgoing: "outgoing_request_ids" };

export function FriendRequestList({ emptyAction }) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState("incoming");
  const { query, items } = useRelatedUsers(INDEX_FIELDS_BY_DIRECTION[direction]);
  const options = Object.keys(INDEX_FIELDS_BY_DIRECTION).map((value) => ({
    value,
    label: t(`friends.${value}.filter`),
  }));
  return (
    <>
      <FilterChips options={options} value={direction} onChange={setDirection} />
      <UserList
        key={direction}
        query={query}
        items={items}
        empty={
          <EmptyState
            icon="person-add"
            title={t(`friends.${direction}.emptyTitle`)}
            message={t(`friends.${direction}.emptyMessage`)}
            action={emptyAction}
          />
        }
      />
    </>
  );
}
