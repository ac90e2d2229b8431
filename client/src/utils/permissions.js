// These mirror the server's rules only to hide controls that it would refuse.

/** Returns true when the user owns `organisation`. */
export function isOwner(organisation) {
  return organisation.role === 'owner';
}

/** Returns true when the user supervises `organisation`. The owner is also a supervisor. */
export function isSupervisor(organisation) {
  return organisation.role !== 'member';
}

/** Returns true when `organisation` is on the premium plan. */
export function isPremium(organisation) {
  return organisation.plan === 'premium';
}

/** Returns true when the user may create a channel in `organisation`. */
export function canCreateChannel(organisation) {
  return isSupervisor(organisation) || !isPremium(organisation);
}

/** Returns true when `userId` may rename or delete `channel`. */
export function canManageChannel(organisation, channel, userId) {
  return isSupervisor(organisation) || channel.createdBy === userId;
}

/** Returns true when the user may remove `member`. Only the owner removes a supervisor, and nobody the owner. */
export function canRemoveMember(organisation, member) {
  return isSupervisor(member) ? isOwner(organisation) && !isOwner(member) : isSupervisor(organisation);
}
