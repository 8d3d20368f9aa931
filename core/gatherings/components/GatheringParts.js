export { GatheringCover } from "./GatheringCover";
