/** Joins the non-empty `parts` of a subtitle: `Dana Ruiz · Jan 30`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
