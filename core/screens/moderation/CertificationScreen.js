import { QueryFallback } from "@core/components/layout/QueryFallback";
import { ScrollScreen } from "@core/components/layout/ScrollScreen";
import { Skeleton, SkeletonBlock } from "@core/components/ui/Skeleton";
import { useNow } from "@core/lib/useNow";
import { CertificationForm } from "@core/moderation/components/CertificationForm";
import { CertificationStatus } from "@core/moderation/components/CertificationStatus";
import { useOwnRequest } from "@core/moderation/hooks";
import { useOwnProfile } from "@core/profiles/hooks";
import { getCertificationState } from "@pleins-phares/functions/domain/moderation";
import { radius } from "@themes";
import { useTranslation } from "react-i18next";

function CertificationSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={220} borderRadius={radius.card} />
      <SkeletonBlock height={160} borderRadius={radius.card} />
    </Skeleton>
  );
}

export default function CertificationScreen() {
  const { t } = useTranslation();
  const query = useOwnRequest();
  const state = getCertificationState(useOwnProfile(), query.data, useNow());
  const isLoaded = query.data !== undefined;

  if (isLoaded && state === "eligible") {
    return <CertificationForm />;
  }
  return (
    <ScrollScreen title={t("moderation.certification.title")}>
      {isLoaded ? (
        <CertificationStatus state={state} request={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<CertificationSkeleton />} />
      )}
    </ScrollScreen>
  );
}
