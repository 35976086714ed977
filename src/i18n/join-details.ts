/** Joins the non-empty values with a middle dot: "Tamil · 1901". */
export function joinDetails(details: (string | number | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
