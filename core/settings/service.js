/** Stores the language in which the server writes the account's push notifications. */
export async function storeLanguage({ database, userId }, language) {
  const path = `users/${userId}/private/settings`;
  const settings = await database.getDocument(path);
  if (settings && settings.language !== language) {
    await database.mergeDocument(path, { language });
  }
}
