export async function registerPushToken({ push, userId, now }, { token, platform }) {
  await push.register({ user_id: userId, token, platform, updated_at: now });
}
