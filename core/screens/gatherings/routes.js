import AttendeesScreen from "./AttendeesScreen";
import AttendingFriendsScreen from "./AttendingFriendsScreen";
import CancelGatheringScreen from "./CancelGatheringScreen";
import CreateGatheringScreen from "./CreateGatheringScreen";
import DuplicateGatheringScreen from "./DuplicateGatheringScreen";
import EditGatheringScreen from "./EditGatheringScreen";
import GatheringDetailScreen from "./GatheringDetailScreen";
import MyGatheringsScreen from "./MyGatheringsScreen";
import PostAnnouncementScreen from "./PostAnnouncementScreen";

export const gatheringRoutes = [
  { name: "GatheringDetail", component: GatheringDetailScreen, path: "gatherings/:gatheringId" },
  { name: "CreateGathering", component: CreateGatheringScreen, isModal: true },
  { name: "EditGathering", component: EditGatheringScreen, isModal: true },
  { name: "CancelGathering", component: CancelGatheringScreen, isModal: true },
  { name: "DuplicateGathering", component: DuplicateGatheringScreen, isModal: true },
  { name: "PostAnnouncement", component: PostAnnouncementScreen, isModal: true },
  { name: "MyGatherings", component: MyGatheringsScreen, path: "my-gatherings" },
  { name: "Attendees", component: AttendeesScreen },
  { name: "AttendingFriends", component: AttendingFriendsScreen },
];
