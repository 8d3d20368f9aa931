import CancelGatheringScreen from "./CancelGatheringScreen";
import CreateGatheringScreen from "./CreateGatheringScreen";
import EditGatheringScreen from "./EditGatheringScreen";
import GatheringDetailScreen from "./GatheringDetailScreen";

export const gatheringRoutes = [
  { name: "GatheringDetail", component: GatheringDetailScreen, path: "gatherings/:gatheringId" },
  { name: "CreateGathering", component: CreateGatheringScreen, isModal: true },
  { name: "EditGathering", component: EditGatheringScreen, isModal: true },
  { name: "CancelGathering", component: CancelGatheringScreen, isModal: true },
];
