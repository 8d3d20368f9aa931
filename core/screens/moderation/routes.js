import CertificationScreen from "./CertificationScreen";
import DecisionLogScreen from "./DecisionLogScreen";
import DecisionReasonScreen from "./DecisionReasonScreen";
import ModerationCaseScreen from "./ModerationCaseScreen";
import ModerationQueueScreen from "./ModerationQueueScreen";
import ReportScreen from "./ReportScreen";

export const moderationRoutes = [
  { name: "Report", component: ReportScreen, isModal: true },
  { name: "Certification", component: CertificationScreen, path: "certification" },
  { name: "ModerationQueue", component: ModerationQueueScreen, path: "moderation" },
  { name: "ModerationCase", component: ModerationCaseScreen },
  { name: "DecisionReason", component: DecisionReasonScreen, isModal: true },
  { name: "DecisionLog", component: DecisionLogScreen },
];
