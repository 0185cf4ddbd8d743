const STEP_HEADING = /^<h2>\s*Step \d+\s*[:.]/i;

/** A troubleshooting guide's steps are its `Step N:` headings, each up to the next heading. */
export function splitGuide(bodyHtml: string): {steps: string[]; closing: string} {
  const sections = bodyHtml.split(/(?=<h2>)/);
  const isStep = sections.map(section => STEP_HEADING.test(section));
  return {
    steps: sections.filter((_, index) => isStep[index]),
    closing: sections.slice(isStep.lastIndexOf(true) + 1).join(''),
  };
}
