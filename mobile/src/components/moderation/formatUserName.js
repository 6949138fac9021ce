/** `user` is null for a deleted account. A user who has only added photos may have no display name. */
export function formatUserName(user, t) {
  if (!user) return t('moderation.deletedUser');
  return user.displayName ?? t('moderation.unnamedUser');
}
