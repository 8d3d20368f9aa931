import { ErrorText } from "@core/components/form/Field";
import { Avatar } from "@core/components/ui/Avatar";
import { Card } from "@core/components/ui/Card";
import { IconButton } from "@core/components/ui/IconButton";
import { IconTile } from "@core/components/ui/IconTile";
import { ListRow } from "@core/components/ui/ListRow";
import { ProgressBar } from "@core/components/ui/ProgressBar";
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

/** Returns the function that opens the photo menu for the single photo of `uploads`. */
function usePhotoMenu(title, uploads) {
  const { showPhotoMenu } = useMediaPicker();
  const [item] = uploads.items;
  return () => showPhotoMenu({ title, onFile: uploads.setFile, onRemove: item && (() => uploads.removeItem(item)) });
}

export function BannerField({ uploads }) {
  const { t } = useTranslation();
  const openMenu = usePhotoMenu(t("profiles.form.banner"), uploads);
  const [item] = uploads.items;
  return (
    <>
      <View style={styles.banner}>
        <Touchable label={t("profiles.form.banner")} onPress={openMenu}>
          <ProfileBanner url={item?.previewUrl} height={BANNER_HEIGHT} />
          <View style={styles.bannerIcon}>
            <IconTile icon="camera" />
          </View>
        </Touchable>
        <UploadOverlay item={item} onRetry={uploads.retryItem} />
      </View>
      {item?.error && <ErrorText>{translateError(item.error)}</ErrorText>}
    </>
  );
}

export function AvatarField({ user, uploads }) {
  const { t } = useTranslation();
  const openMenu = usePhotoMenu(t("profiles.form.avatar"), uploads);
  const [item] = uploads.items;
  const isUploading = Boolean(item) && !item.url && !item.error;
  const retryButton = (
    <IconButton
      isFilled
      icon="refresh"
      color={colors.danger}
      label={t("common.retry")}
      onPress={() => uploads.retryItem(item)}
    />
  );
  return (
    <Card>
      <ListRow
        leading={<Avatar user={{ ...user, avatar_url: item?.previewUrl }} size={AVATAR_SIZE} />}
        title={t("profiles.form.avatar")}
        subtitle={t(isUploading ? "media.uploading" : "profiles.form.avatarHint")}
        trailing={item?.error ? retryButton : undefined}
        onPress={openMenu}
      >
        {isUploading && <ProgressBar progress={item.progress} label={t("media.uploading")} style={styles.progress} />}
      </ListRow>
      {item?.error && <ErrorText>{translateError(item.error)}</ErrorText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, overflow: "hidden" },
  bannerIcon: { position: "absolute", right: spacing.md, bottom: spacing.md },
  progress: { marginVertical: spacing.xs },
});
