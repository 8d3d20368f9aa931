import { Avatar } from "@core/components/ui/Avatar";
import { ListRow } from "@core/components/ui/ListRow";
import { CertifiedBadge } from "./CertifiedBadge";

/** A ListRow for a person: avatar, name, certified badge and, by default, handle. */
export function UserRow({ user, avatarSize, subtitle = `@${user.handle}`, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar user={user} size={avatarSize} />}
      title={user.display_name}
      titleLineCount={1}
      titleAccessory={user.certified && <CertifiedBadge />}
      subtitle={subtitle}
      {...rowProps}
    />
  );
}
