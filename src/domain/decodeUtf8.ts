/** Drops a byte-order mark. Throws on another encoding, which would garble Arabic labels. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}
