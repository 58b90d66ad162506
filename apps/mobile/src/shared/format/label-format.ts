/** Joins the parts that are present: "Morning · Serves Craft". */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
