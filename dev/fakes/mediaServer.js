import path from "node:path";
import { buffer } from "node:stream/consumers";
import cors from "cors";
import express from "express";
import { PUBLIC_CACHE_CONTROL } from "../../functions/adapters/s3MediaStore.js";
import { computeSignature, createDiskMediaStore } from "./diskMediaStore.js";

function requireSignature(request, response, next) {
  const { expiresAt, signature } = request.query;
  const upload = request.method === "PUT" && {
    method: "PUT",
    contentType: request.get("content-type"),
    byteCount: request.get("content-length"),
  };
  const expectedSignature = computeSignature({ method: "GET", key: request.path.slice(1), expiresAt, ...upload });
  if (signature === expectedSignature && Number(expiresAt) > Date.now()) {
    next();
  } else {
    response.sendStatus(403);
  }
}

function setPublicHeaders(response) {
  response.set("Cache-Control", PUBLIC_CACHE_CONTROL);
}

/** The HTTP side of the disk MediaStore: `public/` is open, and everything else needs a signed URL. */
export function createMediaServer(directory) {
  const mediaStore = createDiskMediaStore({ directory });
  return express()
    .use(cors())
    .use("/public", express.static(path.join(directory, "public"), { setHeaders: setPublicHeaders }))
    .use("/public", (request, response) => response.sendStatus(404))
    .use(requireSignature)
    .put("/uploads/:mediaId", async (request, response) => {
      await mediaStore.write(request.path.slice(1), await buffer(request));
      response.sendStatus(200);
    })
    .use(express.static(directory));
}
