// The Firebase CLI asks for each parameter below that has neither a value nor a default before it deploys.
import { getMessaging } from "firebase-admin/messaging";
import { defineBoolean, defineSecret, defineString } from "firebase-functions/params";
import { APP_ID } from "../domain/appLinks.js";
import { defineRequiredString, getRequiredValue } from "../lib/settings.js";
import { createApnsChannel } from "./apnsChannel.js";
import { createPlateAdapters, plateSecrets } from "./createPlateAdapters.js";
import { createDevicePush } from "./devicePush.js";
import { createFcmChannel } from "./fcmChannel.js";
import { createS3MediaStore } from "./s3MediaStore.js";

const mediaBucketUrl = defineRequiredString("MEDIA_BUCKET_URL");
const mediaPublicUrl = defineRequiredString("MEDIA_PUBLIC_URL");
const mediaRegion = defineRequiredString("MEDIA_REGION");
const mediaAccessKeyId = defineRequiredString("MEDIA_ACCESS_KEY_ID");
const mediaSecretAccessKey = defineSecret("MEDIA_SECRET_ACCESS_KEY");

const apnsKeyId = defineString("APNS_KEY_ID", { default: "" });
const apnsTeamId = defineString("APNS_TEAM_ID", { default: "" });
const apnsHost = defineString("APNS_HOST", { default: "api.push.apple.com" });
const apnsBundleId = defineString("APNS_BUNDLE_ID", { default: APP_ID });
// A secret cannot have a default. This one is not read while APNS_KEY_ID is empty.
const apnsPrivateKey = defineSecret("APNS_PRIVATE_KEY");
const isFcmEnabled = defineBoolean("FCM_ENABLED", { default: false });

export const secrets = [mediaSecretAccessKey, apnsPrivateKey, ...plateSecrets];

function createIosChannel() {
  if (!apnsKeyId.value()) {
    return null;
  }
  return createApnsChannel({
    bundleId: apnsBundleId.value(),
    address: apnsHost.value(),
    token: {
      key: Buffer.from(getRequiredValue(apnsPrivateKey)),
      keyId: apnsKeyId.value(),
      teamId: getRequiredValue(apnsTeamId),
    },
  });
}

function createAndroidChannel() {
  return isFcmEnabled.value() ? createFcmChannel(getMessaging()) : null;
}

export function createProductionAdapters({ db }) {
  return {
    mediaStore: createS3MediaStore({
      bucketUrl: getRequiredValue(mediaBucketUrl),
      publicUrl: getRequiredValue(mediaPublicUrl),
      region: getRequiredValue(mediaRegion),
      accessKeyId: getRequiredValue(mediaAccessKeyId),
      secretAccessKey: getRequiredValue(mediaSecretAccessKey),
    }),
    push: createDevicePush({ db, channels: { ios: createIosChannel(), android: createAndroidChannel() } }),
    ...createPlateAdapters(),
  };
}
