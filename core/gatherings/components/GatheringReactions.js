import { useNow } from "@core/lib/useNow";
import { ReactionButton } from "@core/reactions/components/ReactionButton";
import { isGatheringActive } from "@pleins-phares/functions/domain/gatherings";

export function GatheringReactions({ gathering, layout }) {
  const isClosed = !isGatheringActive(gathering, useNow());
  return (
    <>
      <ReactionButton type="gathering_like" target={gathering} layout={layout} isClosed={isClosed} />
      <ReactionButton
        type="gathering_save"
        target={gathering}
        layout={layout}
        isClosed={isClosed}
        hasCount={layout === "tile"}
      />
    </>
  );
}
