import { Card } from "@core/components/ui/Card";
import { Text } from "@core/components/ui/Text";
import { UserRow } from "@core/profiles/components/UserRow";
import { useListedProfile } from "@core/profiles/hooks";
import { formatVehicleName } from "@core/vehicles/format";
import { useNavigation } from "@react-navigation/native";

export const AVATAR_SIZE = 52;

export function CrossingCard({ userId, subtitle, style }) {
  const navigation = useNavigation();
  const user = useListedProfile(userId);
  if (!user) {
    return null;
  }
  return (
    <Card style={style}>
      <UserRow
        user={user}
        avatarSize={AVATAR_SIZE}
        subtitle={subtitle}
        onPress={() => navigation.push("Profile", { userId })}
      >
        {user.main_vehicle && (
          <Text variant="caption" numberOfLines={1}>
            {formatVehicleName(user.main_vehicle)}
          </Text>
        )}
      </UserRow>
    </Card>
  );
}
