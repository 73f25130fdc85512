/** Joins the `parts` that are present. A comma makes a screen reader pause; a middle dot is for visible text. */
export function joinParts(parts: (string | false | null | undefined)[], separator: ', ' | ' · '): string {
  return parts.filter(Boolean).join(separator);
}
