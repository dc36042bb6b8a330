/** sdp-transform converts a value such as "1e10" to a number, which would corrupt a credential. */
export function findAttribute(sdp, name) {
  return sdp.match(new RegExp(`^a=${name}:(\\S+)`, 'm'))?.[1];
}
