const MAX_QUERY_LENGTH = 500;
/** As in "slowwww". */
const DRAWN_OUT = /([a-z])\1{2,}/g;

/** What figures and web addresses say, in words that a guide can hold. Earlier rules take their figures first. */
const FIGURES: [RegExp, string][] = [
  [/\b\d+ ?(?:mbps|mbs|mb|megs?|megabits?|gbps)\b/g, ' speed mbps '],
  [/\bfrom \$?\d[\d,.]*(?: \w+){0,3} to \$?\d[\d,.]*/g, ' increase $& '],
  [
    /\$?\d\d[\d,.]*\D{0,30}\bnow\b\D{0,20}\d\d[\d,.]*(?![\d,.]| ?(?:g|t)b?\b| ?gig)/g,
    ' price increase $& ',
  ],
  [/\$\d[\d,.]*|\b\d+\.\d\d\b/g, ' dollars '],
  // "I pay for 50 and get 26" names no speed, but nothing else is sold by a bare number.
  [
    /\b(?:pay(?:ing)? for|paid for|supposed to \w+(?: getting)?|promised|sold|advertised|plan is|signed up for|should \w+(?: getting)?) (?:the |a )?(?:\d+ ?)?(?:\d|gig\w*)\b(?! channels| box| tvs)\D{1,45}\d+\b(?! channels| dollars)/g,
    ' slow speed mbps ',
  ],
  [
    /\b(?:\d+ ?(?:gig\w*)?|gig\w*) (?:plan|package|tier|service|internet|down)\b\D{1,45}\b(?:get\w*|gotten|see\w*|above|over|than|at|only|barely|hit) \d+\b(?! channels| dollars)/g,
    ' slow speed mbps ',
  ],
  [
    /\b(?:up|down)loads? (?:is|are|of|at) (?:only |under |about )?[\d.]+(?![\d.]| ?[gt])/g,
    ' speed $& ',
  ],
  [/\b\d+ ?ms\b/g, ' ping '],
  [/(?:^| )[\w.-]+\.(?:com|org|net|gov|edu)\b/g, ' particular website '],
  [/\d ?%/g, ' percent '],
  [/\b(?:in|for|of) 20\d\d\b/g, ' yearly '],
  [/\b\d\d?(?:st|nd|rd|th)\b(?! floor| time| party| day| week| month)/g, ' date '],
];

/** Clauses that tell what works or what was tried, which is not what the trouble is. */
const ASIDES = [
  /\b(?:(?:tv|internet|wi-?fi|phones?|picture|sound|cable|download)(?: and)? )+(?:is|are|works?|is working) (?:just )?(?:fine|ok|okay|good|great)\b/g,
  /\b(?:already|tried|i(?:'ve| have)?) (?:unplugg|restart|reboot|reset|power.cycl)(?:ed|t?ing)?\b(?: (?:the|my|it|everything|modem|router|cable|box|twice|\w+ times))*(?=[,.;]| and| but)/g,
  /\b(?:called|contacted|chatted with|complained to)(?: (?:you|them|support|customer service))? (?:twice|repeatedly|\w+ times)\b/g,
  /\b(?:and|since|because|as) (?:i|we) (?:both )?work (?:from|at) home\b/g,
  /\b\d+[ -](?:years?|yrs?)[ -]old (?=mother|father|mom|dad|grand[mfp])/g,
  /\b(?:unplugging|restarting|rebooting|resetting)(?: \w+){0,2} (?:doesn'?t|didn'?t|does not|did not|hasn'?t) (?:help|work|fix)\w*/g,
  /\b(?:\d|two|three|four|five|several|multiple) (?:techs|technicians)(?: have| has)? (?:been|came|come|haven'?t fixed|later)(?: out)?\b/g,
  /\b(?:always )?pa(?:y|id) (?:my|our|the) bills? on time(?: every month)?/g,
  /\b(?:the|my|our) kids (?:have|need it for|can'?t do)(?: their)?(?: online)? (?:school\w*|homework|class\w*)(?: online)?/g,
  /\b(?:been )?a (?:loyal )?customer for (?:over )?\w+ years\b/g,
];

const figuresInWords = (text: string) =>
  FIGURES.reduce((reworded, [figure, words]) => reworded.replace(figure, words), text);

/** A complaint without its asides, and then whole, in case the asides were all that it said. */
export function readings(text: string): string[] {
  const whole = text
    .slice(0, MAX_QUERY_LENGTH)
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(DRAWN_OUT, '$1');
  return [ASIDES.reduce((rest, aside) => rest.replace(aside, ' '), whole), whole].map(
    figuresInWords,
  );
}
