/** Joins the parts of a caption line and leaves out the missing ones. */
export function joinLabels(...labels) {
  return labels.filter(Boolean).join(' · ');
}
