import { Badge } from "@core/components/ui/Badge";
import { useTranslation } from "react-i18next";
import { TYPE_APPEARANCES } from "../appearance";

export function TypeBadge({ type, style }) {
  const { t } = useTranslation();
  const { icon, color } = TYPE_APPEARANCES[type];
  return <Badge label={t(`gatherings.types.${type}`)} icon={icon} color={color} style={style} />;
}
