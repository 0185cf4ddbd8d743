// A pasted heading often has emphasis around its words, and line breaks between them.
const STEP_HEADING = /^<h2>(?:\s|<(?:strong|em|u)>)*Step\s+\d+(?:\s|<\/(?:strong|em|u)>)*[:.]/i;

/** A step runs from its `Step N:` heading to the next one; the last stops at the next heading. */
export function splitGuide(bodyHtml: string): {steps: string[]; closing: string} {
  const steps: string[] = [];
  let sinceStep = '';
  for (const section of bodyHtml.split(/(?=<h2>)/)) {
    if (!STEP_HEADING.test(section)) {
      sinceStep += section;
      continue;
    }
    if (steps.length > 0) {
      steps[steps.length - 1] += sinceStep;
    }
    steps.push(section);
    sinceStep = '';
  }
  return {steps, closing: sinceStep};
}
