import { useServices } from "@core/lib/services";
import { useSession } from "@core/lib/session";
import { useEffect, useRef, useState } from "react";
import { createMediaStore } from "./mediaStore";

export function useMediaStore() {
  return createMediaStore(useSession(), useServices().files);
}

/** Returns MediaStore's `upload`, which rejects once the component has unmounted: a discarded draft is not saved. */
export function useCancellableUpload() {
  const mediaStore = useMediaStore();
  const signalRef = useRef(null);
  useEffect(() => {
    const abortController = new AbortController();
    signalRef.current = abortController.signal;
    return () => abortController.abort();
  }, []);
  return (file, kind, options) => mediaStore.upload(file, kind, { ...options, signal: signalRef.current });
}

/**
 * The media of a form, each uploaded as soon as it is added.
 * An item is `{ id, previewUrl, url?, file?, masks?, progress?, error? }`; it has a `url` once it is stored.
 */
export function useUploads(kind, initialUrls = []) {
  const { database } = useSession();
  const mediaStore = useMediaStore();
  const uploadFile = useCancellableUpload();
  const [initialItems] = useState(() => initialUrls.filter(Boolean).map((url) => ({ id: url, url, previewUrl: url })));
  const [items, setItems] = useState(initialItems);
  const requestsById = useRef(new Map());
  const undeletedUrls = useRef([]);

  function updateItem(id, fields) {
    setItems((currentItems) => currentItems.map((item) => (item.id === id ? { ...item, ...fields } : item)));
  }

  function startUpload({ id, file, masks }) {
    updateItem(id, { progress: 0, error: null });
    const request = uploadFile(file, kind, { masks, onProgress: (progress) => updateItem(id, { progress }) });
    requestsById.current.set(id, request);
    request.then(
      (url) => updateItem(id, { url }),
      (error) => updateItem(id, { error }),
    );
  }

  /** Inserts `file` at `index`, by default at the end. `masks` are the rectangles that the server paints over. */
  function addFile(file, { index = Infinity, masks } = {}) {
    const item = { id: database.generateId(), file, masks, previewUrl: file.uri, progress: 0 };
    setItems((currentItems) => [...currentItems.slice(0, index), item, ...currentItems.slice(index)]);
    startUpload(item);
  }

  // A failure is retried on save, because the upload may be an unmasked original, and then left to maintenance.
  function deleteUpload(url) {
    return mediaStore.remove(url).catch(() => undeletedUrls.current.push(url));
  }

  function removeItem({ id }) {
    setItems((currentItems) => currentItems.filter((item) => item.id !== id));
    // A failed upload stored nothing to delete.
    Promise.allSettled([requestsById.current.get(id)?.then(deleteUpload)]);
  }

  /** Makes `file` the only item. */
  function setFile(file) {
    items.forEach(removeItem);
    addFile(file);
  }

  /** Replaces `item` with a new upload of its source, painted with `masks`. */
  function maskItem(item, masks) {
    const file = item.file ?? { uri: item.url, mimeType: "image/webp", isRemote: true };
    removeItem(item);
    addFile(file, { index: items.findIndex(({ id }) => id === item.id), masks });
  }

  function moveItem(item, index) {
    const otherItems = items.filter(({ id }) => id !== item.id);
    setItems([...otherItems.slice(0, index), item, ...otherItems.slice(index)]);
  }

  /** Retries the failed uploads, waits for all of them and resolves to the URLs in order. */
  function resolveUrls() {
    undeletedUrls.current.splice(0).forEach(deleteUpload);
    items.filter(({ error }) => error).forEach(startUpload);
    return Promise.all(items.map(({ id, url }) => url ?? requestsById.current.get(id)));
  }

  return {
    items,
    isDirty: items !== initialItems,
    addFile,
    setFile,
    removeItem,
    maskItem,
    moveItem,
    retryItem: startUpload,
    resolveUrls,
  };
}
