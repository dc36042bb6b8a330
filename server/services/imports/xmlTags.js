/** The opening tags named `tagName`, as text. */
export function findTags(xml, tagName) {
  return xml.match(new RegExp(`<${tagName}\\b[^<>]*>`, 'g')) ?? [];
}

export function getAttribute(tag, name) {
  return tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1];
}
