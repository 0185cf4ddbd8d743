const wordsOf = (text: string) => text.trim().split(/\s+/);

/** Words that say nothing about the trouble. Apostrophes are dropped before this is read. */
export const FILLER = new Set(
  wordsOf(`
    a about actually after again ago all almost already also am an and another any anymore anyone
    anything are around as at be because been before being but by can come comes could did do does
    doing done else even ever few for from get gets getting give go goes going gone got guys had has
    have having he hello help her here hey hi him his how i id if ill im in into is issue issues it
    its ive just keep keeps kept know let like literally look looking make may me might mine much my
    need now of ok on one or our please pls problem problems put really ridiculous right said say
    saying says see seem seems she should since so some something still such suddenly tell than thank
    thanks that thats the their them then there theres these they theyre thing things think this
    those though to told too tried try trying u up ur us very want wanted was way we went were what
    whats when where wheres whether which while who why will with would yesterday yet you your youre
    husband wife mom dad mother father today morning last trouble bit tired sick annoyed frustrated
    seriously apparently basically reason idea sure whole lot
  `),
);

/** Words that mostly set the scene. They can tip a ranking, but should not decide it. */
export const INCIDENTAL = wordsOf(`
  day week month year hour minute time night every always once two three first next later new old
  home house here out off down back over through work use show take turn stop nothing everything
  people someone only other same more half
`);

export const NEGATION = 'no';

/**
 * Wordings that mean the same in any guide, each folded into its key in both guides and queries.
 * A wording that points to one guide belongs in that guide's keywords.
 */
export const SYNONYMS: Record<string, string> = {
  [NEGATION]: `not, no longer, cant, cannot, wont, doesnt, dont, didnt, isnt, arent, wasnt, havent, hasnt,
    couldnt, wouldnt, never, without, unable, zero, aint`,
  wifi: 'wi fi, wireless, wlan',
  internet: 'broadband, inet',
  tv: 'television, telly',
  phone: 'telephone',
  landline: 'land line, home phone, house phone',
  cellphone: 'cell phone, cell, mobile phone, smartphone, iphone, android',
  modem: 'gateway',
  box: 'set top box, set top, settop, stb, converter',
  remote: 'remote control, clicker',
  voicemail: 'voice mail, vm, answering machine, voice message',
  dialtone: 'dial tone',
  password: 'pass word, passcode, passphrase, pw, pwd, network key, security key',
  signin: 'sign in, log in, login, log on, logon, log into, sign into, logging in',
  autopay: 'auto pay, automatic payment, recurring payment, auto draft',
  bill: 'invoice, statement',
  pay: 'paid',
  price: 'rate, cost',
  increase: 'went up, gone up, go up, goes up, going up, shot up, jump, hike, raise, rise, rose',
  high: 'higher, expensive, pricey',
  lower: 'cheaper, cheap, reduce',
  refund: 'money back, reimburse, reimbursement',
  discount: 'promo, promotion, promotional, deal',
  cancel: 'terminate, termination, discontinue, unsubscribe, cancellation',
  technician: 'tech, cable guy, repairman, repair man, installer, engineer',
  appointment: 'appt',
  agent: 'representative, rep, human, real person, live person',
  slow: 'sluggish, crawl, slower, slowly, slowdown',
  lag: 'laggy, latency',
  throttle: 'slowed down on purpose, deprioritize',
  drop: `cut out, cuts out, cutting out, in and out, on and off, off and on, intermittent,
    intermittently, kicked off, kicks me off, comes and goes`,
  cap: 'allowance, limit, quota, allotment',
  gb: 'gig, gigabyte, tb, terabyte',
  restart: 'reboot, power cycle',
  blink: 'flash',
  orange: 'amber, yellow',
  freeze: 'frozen, froze',
  pixelate: 'pixel, pixelation, pixilated, tiling, blocky',
  sound: 'audio',
  caption: 'subtitle, cc, closed caption, sub title',
  spam: 'robocall, robo call, telemarketer',
  scam: 'scammer, phishing, fraud',
  twice: 'double, duplicate, two times, 2 times, 2x',
  wrong: 'incorrect, mistake',
  buy: 'bought, purchase',
  child: 'kid, children, son, daughter, grandson, granddaughter, teen, teenager, grandkid',
  computer: 'laptop, pc, desktop, macbook, chromebook',
  power: 'electricity',
  forgot: 'forget, forgotten',
  broken: 'broke',
  dead: 'died',
  send: 'sent',
  ring: 'rang, rung',
  hear: 'heard',
  speak: 'spoke, spoken',
  decline: 'refuse, reject, deny',
  dollar: 'buck',
  movie: 'film',
  lose: 'lost',
  take: 'took, taken',
  arrive: 'show up, turn up',
  subscribe: 'pay for, paid for',
  credit: 'money off',
  remove: 'get rid of',
  disappear: 'vanish',
  formerly: 'used to',
};
