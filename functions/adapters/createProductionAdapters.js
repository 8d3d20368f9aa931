// The Firebase CLI asks for each parameter below that has neither a value nor a default before it deploys.
import { defineSecret, defineString } from "firebase-functions/params";
import { createS3MediaStore } from "./s3MediaStore.js";

const mediaBucketUrl = defineString("MEDIA_BUCKET_URL");
const mediaPublicUrl = defineString("MEDIA_PUBLIC_URL");
const mediaRegion = defineString("MEDIA_REGION");
const mediaAccessKeyId = defineString("MEDIA_ACCESS_KEY_ID");
const mediaSecretAccessKey = defineSecret("MEDIA_SECRET_ACCESS_KEY");

export const secrets = [mediaSecretAccessKey];

export function createProductionAdapters() {
  return {
    mediaStore: createS3MediaStore({
      bucketUrl: mediaBucketUrl.value(),
      publicUrl: mediaPublicUrl.value(),
      region: mediaRegion.value(),
      accessKeyId: mediaAccessKeyId.value(),
      secretAccessKey: mediaSecretAccessKey.value(),
    }),
    push: {
      async send(userId) {
        throw new Error(`no push channel is configured for userId ${userId}`);
      },
    },
  };
}
