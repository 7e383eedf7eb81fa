const VERSION_PATTERN = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/;

/** The stores need an integer that rises with each release: 1.10.2 becomes 1010002. */
export function getBuildNumber(version) {
  const match = VERSION_PATTERN.exec(version);
  if (!match) {
    throw new Error(
      `The package.json version "${version}" must be MAJOR.MINOR.PATCH, with each part below 1000.`,
    );
  }
  const [major, minor, patch] = match.slice(1).map(Number);
  return major * 1_000_000 + minor * 1_000 + patch;
}
