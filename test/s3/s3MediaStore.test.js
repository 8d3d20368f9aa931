import { createS3MediaStore } from "../../functions/adapters/s3MediaStore";
import { describeMediaStoreContract } from "../support/mediaStoreContract";
import { S3_OPTIONS, startS3Server } from "./startS3Server";

let stopServer;

beforeAll(async () => {
  stopServer = await startS3Server();
});

afterAll(() => stopServer?.());

describeMediaStoreContract(createS3MediaStore(S3_OPTIONS));

test("a read with a wrong secretAccessKey fails instead of reporting a missing file", async () => {
  const mediaStore = createS3MediaStore({ ...S3_OPTIONS, secretAccessKey: "wrong" });

  await expect(mediaStore.read("uploads/photo1")).rejects.toThrow("S3 GET of key uploads/photo1 returned status 403");
});

test("a removal from a missing bucket fails instead of reporting success", async () => {
  const mediaStore = createS3MediaStore({ ...S3_OPTIONS, bucketUrl: `${S3_OPTIONS.bucketUrl}-missing` });

  await expect(mediaStore.remove("uploads/photo1")).rejects.toThrow("status 404 and code NoSuchBucket");
});
