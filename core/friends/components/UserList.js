import { QueryList } from "@core/components/layout/QueryList";
import { Card } from "@core/components/ui/Card";
import { ListSkeleton } from "@core/components/ui/Skeleton";
import { Text } from "@core/components/ui/Text";
import { useSession } from "@core/lib/session";
import { UserRow } from "@core/profiles/components/UserRow";
import { useListedProfile } from "@core/profiles/hooks";
import { useNavigation } from "@react-navigation/native";
import { colors } from "@themes";
import { FriendRowActions } from "./FriendRowActions";

const AVATAR_SIZE = 52;

function DetailLine({ color, children }) {
  return (
    <Text variant="caption" color={color} numberOfLines={1}>
      {children}
    </Text>
  );
}

function UserCard({ userId, RowActions }) {
  const navigation = useNavigation();
  const session = useSession();
  const user = useListedProfile(userId);
  if (!user) {
    return null;
  }
  const vehicle = user.main_vehicle;
  return (
    <Card>
      <UserRow
        user={user}
        avatarSize={AVATAR_SIZE}
        subtitle={null}
        onPress={() => navigation.push("Profile", { userId })}
        // The key keeps a pending action from following a recycled row to another user.
        trailing={userId === session.userId ? undefined : <RowActions key={userId} user={user} />}
      >
        <DetailLine color={colors.textSecondary}>{`@${user.handle}`}</DetailLine>
        {vehicle && <DetailLine>{`${vehicle.make} ${vehicle.model}`}</DetailLine>}
      </UserRow>
    </Card>
  );
}

/** A QueryList of people, whose items have the user's `id`. Each row opens the profile and ends in `RowActions`. */
export function UserList({ RowActions = FriendRowActions, ...listProps }) {
  return (
    <QueryList
      skeleton={<ListSkeleton isPictureRound pictureSize={AVATAR_SIZE} />}
      renderItem={({ item }) => <UserCard userId={item.id} RowActions={RowActions} />}
      {...listProps}
    />
  );
}
