import { onlineManager } from "@tanstack/react-query";
import pTimeout from "p-timeout";
import { useSyncExternalStore } from "react";
import { AppError } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;

function isOnline() {
  return onlineManager.isOnline();
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}

export function assertOnline() {
  if (!isOnline()) {
    throw new AppError("offline", "the device has no network connection");
  }
}

/** Calls `request`, failing at once when offline and after `timeoutMs` otherwise. */
export async function sendRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
  assertOnline();
  return pTimeout(request(), {
    milliseconds: timeoutMs,
    message: new AppError("timeout", `no response within timeoutMs ${timeoutMs}`),
  });
}
