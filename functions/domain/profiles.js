export const MAX_BIO_LENGTH = 300;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_HANDLE_LENGTH = 20;

export function normalizeHandle(text) {
  return text.trim().replace(/^@/, "").toLowerCase();
}
