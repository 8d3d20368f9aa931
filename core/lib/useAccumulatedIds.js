import { useState } from "react";

/** Returns every id that `currentIds` has held since the component mounted, in order of first appearance. */
export function useAccumulatedIds(currentIds) {
  const [ids, setIds] = useState(currentIds);
  const addedIds = currentIds.filter((id) => !ids.includes(id));
  if (addedIds.length > 0) {
    setIds([...ids, ...addedIds]);
  }
  return ids;
}
