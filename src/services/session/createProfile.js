/** `userDocument` is null for an account that was never given a role. */
export function createProfile(authUser, userDocument) {
  const {
    name = authUser.email,
    role = null,
    active = true,
    accessVersion = 0,
  } = userDocument ?? {};
  return {
    id: authUser.uid,
    email: authUser.email,
    name,
    role,
    active,
    accessVersion,
  };
}
