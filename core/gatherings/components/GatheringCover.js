import { Photo } from "@core/components/ui/Photo";
import { getDefaultCover } from "../appearance";

export function GatheringCover({ gathering, ...photoProps }) {
  return <Photo url={gathering.cover_url} fallback={getDefaultCover(gathering)} {...photoProps} />;
}
