import { QueryList } from "@core/components/layout/QueryList";
import { EmptyState } from "@core/components/ui/EmptyState";
import { FilterChips } from "@core/components/ui/FilterChips";
import { useNow } from "@core/lib/useNow";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCases } from "../hooks";
import { CaseRow } from "./CaseRow";

const EMPTY_ICONS_BY_STATUS = { open: "checkmark-done-outline", hidden: "eye-outline" };

export function CaseList() {
  const { t } = useTranslation();
  const now = useNow();
  const [status, setStatus] = useState("open");
  const query = useCases(status);
  const options = Object.keys(EMPTY_ICONS_BY_STATUS).map((value) => ({
    value,
    label: t(`moderation.queue.${value}.label`),
  }));

  return (
    <>
      <FilterChips options={options} value={status} onChange={setStatus} />
      <QueryList
        key={status}
        query={query}
        renderItem={({ item }) => <CaseRow moderationCase={item} now={now} />}
        empty={
          <EmptyState
            icon={EMPTY_ICONS_BY_STATUS[status]}
            title={t(`moderation.queue.${status}.empty`)}
            message={t(`moderation.queue.${status}.emptyHint`)}
          />
        }
      />
    </>
  );
}
