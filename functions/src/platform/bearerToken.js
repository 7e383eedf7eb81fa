/** Returns the token of an `Authorization: Bearer TOKEN` header, or an empty string. */
export function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}
