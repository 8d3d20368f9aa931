import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";

export function SettingsRow({ icon, ...rowProps }) {
  return <ListRow leading={<IconTile icon={icon} color={rowProps.titleColor} />} {...rowProps} />;
}
