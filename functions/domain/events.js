/** Returns an entry of a document's `events`, from which the app draws its timeline. */
export function createEvent(type, { user, now }) {
  return { type, byUser: user.id, at: now };
}

export function getCreationFields(context) {
  return {
    ownerId: context.user.id,
    createdAt: context.now,
    events: [createEvent('created', context)],
  };
}
