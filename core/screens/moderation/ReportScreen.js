import { ReportConfirmation } from "@core/moderation/components/ReportConfirmation";
import { ReportForm } from "@core/moderation/components/ReportForm";
import { useState } from "react";

export default function ReportScreen({ route }) {
  const [isSent, setIsSent] = useState(false);
  return isSent ? (
    <ReportConfirmation ownerId={route.params.ownerId} />
  ) : (
    <ReportForm target={route.params} onSent={() => setIsSent(true)} />
  );
}
