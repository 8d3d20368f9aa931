import { FeatureList } from "@core/components/ui/FeatureList";

const ICONS_BY_KEY = { position: "eye-off-outline", foreground: "phone-portrait-outline", retention: "trash-outline" };

export function CrossingGuarantees() {
  return <FeatureList textKey="crossings.guarantees" iconsByKey={ICONS_BY_KEY} />;
}
