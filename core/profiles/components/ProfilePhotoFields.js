import { ErrorText } from "@core/components/form/Field";
import { Avatar } from "@core/components/ui/Avatar";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { Touchable } from "@core/components/ui/Touchable";
import { translateError } from "@core/lib/toast";
import { UploadOverlay } from "@core/media/components/UploadOverlay";
import { useMediaPicker } from "@core/media/useMediaPicker";
import { colors, radius, spacing } from "@themes";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProfileBanner } from "./ProfileBanner";

const AVATAR_SIZE = 72;
const BANNER_HEIGHT = 140;

// A card that shows the single photo of `uploads` as `children`, and opens the photo menu.
function PhotoField({ label, hint, uploads, children }) {
  const { showPhotoMenu } = useMediaPicker();
  const [item] = uploads.items;

  function openMenu() {
    showPhotoMenu({ title: label, onFile: uploads.setFile, onRemove: item && (() => uploads.removeItem(item)) });
  }

  return (
    <>
      <View style={styles.card}>
        <Touchable label={hint ? `${label}, ${hint}` : label} onPress={openMenu}>
          {children}
        </Touchable>
        <UploadOverlay item={item} onRetry={uploads.retryItem} />
      </View>
      {item?.error && <ErrorText>{translateError(item.error)}</ErrorText>}
    </>
  );
}

export function BannerField({ uploads }) {
  const { t } = useTranslation();
  return (
    <PhotoField label={t("profiles.form.banner")} uploads={uploads}>
      <ProfileBanner url={uploads.items[0]?.previewUrl} height={BANNER_HEIGHT} />
      <View style={styles.bannerIcon}>
        <IconTile icon="camera" />
      </View>
    </PhotoField>
  );
}

export function AvatarField({ user, uploads }) {
  const { t } = useTranslation();
  return (
    <PhotoField label={t("profiles.form.avatar")} hint={t("profiles.form.avatarHint")} uploads={uploads}>
      <ListRow
        leading={<Avatar user={{ ...user, avatar_url: uploads.items[0]?.previewUrl }} size={AVATAR_SIZE} />}
        title={t("profiles.form.avatar")}
        subtitle={t("profiles.form.avatarHint")}
        trailing={<IconTile icon="camera" />}
        style={styles.avatarRow}
      />
    </PhotoField>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: "hidden" },
  bannerIcon: { position: "absolute", right: spacing.md, bottom: spacing.md },
  avatarRow: { padding: spacing.md },
});
