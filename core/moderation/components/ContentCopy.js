import { Photo } from "@core/components/ui/Photo";
import { Text } from "@core/components/ui/Text";
import { Touchable } from "@core/components/ui/Touchable";
import { ListingPhotos } from "@core/listings/components/ListingPhotos";
import { formatPrice } from "@core/listings/format";
import { VoiceMessage } from "@core/messages/components/VoiceMessage";
import { useNavigation } from "@react-navigation/native";
import { colors, radius } from "@themes";
import { useVideoPlayer, VideoView } from "expo-video";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function VideoCopy({ url }) {
  return <VideoView nativeControls player={useVideoPlayer(url)} contentFit="contain" style={styles.media} />;
}

function VoiceNoteCopy({ voiceNote }) {
  const [playingId, setPlayingId] = useState(null);
  return (
    <View style={styles.voiceNote}>
      <VoiceMessage
        message={{ ...voiceNote, id: voiceNote.url }}
        url={voiceNote.url}
        isPlaying={playingId !== null}
        onPlayingChange={setPlayingId}
      />
    </View>
  );
}

function ImageCopies({ urls }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstUrl, ...otherUrls] = urls;
  return (
    <>
      <Touchable label={t("moderation.case.openPhoto")} onPress={() => navigation.navigate("PhotoViewer", { urls })}>
        <Photo url={firstUrl} rendition="medium" contentFit="contain" style={styles.media} />
      </Touchable>
      {otherUrls.length > 0 && <ListingPhotos urls={otherUrls} />}
    </>
  );
}

/** The copy of a target that a report or a case keeps. Nothing in it is cropped or truncated. */
export function ContentCopy({ content }) {
  const {
    title,
    text,
    price_eur: priceEur,
    image_urls: imageUrls,
    video_url: videoUrl,
    voice_note: voiceNote,
  } = content;
  return (
    <>
      {videoUrl ? <VideoCopy url={videoUrl} /> : imageUrls.length > 0 && <ImageCopies urls={imageUrls} />}
      {voiceNote && <VoiceNoteCopy voiceNote={voiceNote} />}
      {title !== "" && (
        <View>
          <Text variant="title" selectable>
            {title}
          </Text>
          {priceEur !== null && (
            <Text variant="title" color={colors.accent}>
              {formatPrice(priceEur)}
            </Text>
          )}
        </View>
      )}
      {text !== "" && <Text selectable>{text}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  media: { width: "100%", aspectRatio: 4 / 3, borderRadius: radius.field },
  voiceNote: { alignItems: "flex-start" },
});
