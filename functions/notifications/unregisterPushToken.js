export async function unregisterPushToken({ push, userId }, { token }) {
  await push.unregister({ user_id: userId, token });
}
