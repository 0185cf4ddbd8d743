const wordsOf = (text: string) => text.trim().split(/\s+/);

/** Words that say nothing about the trouble. Apostrophes are dropped before this is read. */
export const FILLER = new Set(
  wordsOf(`
    a about actually after again ago all almost already also am an and another any anymore anyone
    anything are around as at be because been before being but by can come comes could did do does
    doing done else even ever few for from get gets getting give go goes going got guys had has
    have having he hello help her here hey hi him his how i id if ill im in into is issue issues it
    its ive just know let like literally look looking make may me might mine much my
    need now of ok on one or our please pls problem problems put really ridiculous right said say
    saying says see seem seems she should since so some something still such suddenly tell than thank
    thanks that thats the their them then there theres these they theyre thing things think this
    those though to told too tried try trying u up ur us very want wanted was way we went were what
    whats when where wheres whether which while who why will with would yesterday yet you your youre
    husband wife mom dad mother father today morning last trouble bit tired sick annoyed frustrated
    seriously apparently basically reason idea sure whole lot soon stuff somewhere option great clue else whatever whenever
    ours yours myself itself anybody everyone everybody somehow maybe probably quite pretty super totally
    completely absolutely honestly simply exactly finally currently recently lately anyway however
    although unless instead either neither both each many most several multiple numerous couple
    four five six seven eight nine ten eleven twelve fifteen twenty thirty forty fifty hundred
    awful horrible useless worst stupid crazy nuts insane joke unacceptable unfair absurd damn hell
    sucks suck crap garbage angry upset mad fed hate wish hope guess feel felt believe wonder
    wondering noticed realized found figure needs needed wants looks looked seemed gave gives makes
    made making tells telling thought knew saw seen weve youve theyve hes shes wed youd
    sister brother aunt uncle niece nephew grandma grandpa grandmother grandfather friend roommate
    boyfriend girlfriend elderly during despite regarding whom whose ought must shall
    able gotten whos hows youll theyll itll till til cuz bc lol omg wtf ugh um yeah okay kinda sorta
    gonna wanna gotta fairly rather extremely incredibly entirely definitely obviously clearly truly
    approximately roughly supposedly essentially freaking frickin damned shit fucking
    pathetic annoying frustrating disappointed disgusted furious outraged appreciate advise dear
    sir madam kindly regards sincerely residence wifes husbands moms dads mothers fathers
    comcast xfinity spectrum cox optimum mediacom suddenlink
  `),
);

/** These may fall inside a wording without breaking it: "doesn't even work", "hook it up". */
export const PASSED_OVER = new Set(
  wordsOf('even ever really just actually completely totally it me us them'),
);

/** Words that mostly set the scene. They can tip a ranking, but should not decide it. */
export const INCIDENTAL = wordsOf(`
  day week month year hour minute time night every always once two three first next later new old
  home house here out off down back over through work use show take turn stop nothing everything
  people someone only other same more half date service company customer somebody
  afternoon weekend long little good bad start happen ask child broken constantly watch
  guy man lady person family right left real full top big large live part end side came coming
`);

/** These show that a query is about the service, though not which guide it needs. */
export const BROAD_SUBJECTS = wordsOf(
  'internet wifi tv cable phone box modem router account app service',
);

/** These show it too, and narrow the choice. */
export const SUBJECTS = wordsOf(`
  bill charge fee pay payment autopay refund channel remote picture caption dvr commercials landline
  call voicemail message data connection disconnect network signal speed outage technician appointment
  equipment streaming agent complaint bank email password record gb online reception restore transfer
  relocate spanish gaming netgear arris hdmi ppv usage upload download dialtone paperless overcharge
  unasked cancel buffer lag pixelate notification percent hold moving ping collections restart volume sound
  cheaper increase signin mbps card spam scam video coax splitter
  surcharge overage cap caller dial subscriber subscription ethernet website browser guide screen
  competitor contract discount plan install activate dvr tape pin mailbox text alert wire demand
  soundbar bandwidth throttle offline unstable signout addon prorate owe rental downgrade
`);

export const NEGATION = 'no';

/**
 * Wordings that mean the same in any guide, each folded into its key in both guides and queries.
 * A wording that points to one guide belongs in that guide's keywords.
 */
export const SYNONYMS: Record<string, string> = {
  [NEGATION]: `not, no longer, cant, cannot, wont, doesnt, dont, didnt, isnt, arent, wasnt, havent, hasnt,
    couldnt, wouldnt, never, without, unable, zero, aint, none`,
  broken: `broke, not working, doesnt work, dont work, wont work, isnt working, arent working, hasnt worked,
    didnt work, never works, no longer works, stopped working, quit working, not functioning, out of order,
    kaput, busted, on the fritz, inoperable, is down, are down, was down, were down, been down,
    went down, gone down, gone out, still down, is out, are out, was out, been out, went out, still out`,
  out: 'is out of, are out of, was out of, been out of, went out of, still out of',
  online: 'on line',
  addon: 'add on',
  soundbar: 'sound bar',
  signout: 'sign out, log out, logout, log off',
  dropoff: 'drop off',
  unstable:
    'not stable, never stable, isnt stable, unreliable, not reliable, inconsistent, erratic, hit or miss',
  wifi: 'wi fi, wireless, wlan',
  internet: 'broadband, inet, net, interweb',
  channel: 'tv station, local station, news station',
  picture: 'pic, image',
  uhd: '4 k, ultra hd',
  ghz: '5 g',
  att: 'at t',
  tmobile: 't mobile',
  playstation: 'ps 4, ps 5',
  firestick: 'fire stick, fire tv, apple tv',
  website: 'web site, site, web page, webpage',
  setup: 'set up, hook up, hookup',
  tv: 'television, telly',
  phone: 'telephone',
  landline: 'land line, home phone, house phone, house line, home line',
  cellphone: 'cell phone, cell, mobile phone, smartphone, iphone, android',
  modem: 'gateway',
  box: 'set top box, set top, settop, stb, converter',
  remote: 'remote control, clicker',
  voicemail: 'voice mail, vm, answering machine, answering service, voice message',
  dialtone: 'dial tone',
  password: 'pass word, passcode, passphrase, pw, pwd, network key, security key',
  signin: 'sign in, log in, login, log on, logon, log into, sign into, logging in',
  autopay: 'auto pay, automatic payment, recurring payment, auto draft, auto payment, autodraft',
  bill: 'invoice, statement',
  pay: 'paid',
  price: 'rate, cost',
  increase:
    'went up, gone up, go up, goes up, going up, shot up, jump, hike, jack up, bump up, creep up, climb, skyrocket, balloon, soar, raise, rise, rose',
  high: 'higher',
  expensive: 'pricey, overpriced, costly, unaffordable',
  lower: 'cheaper, cheapest, cheap, reduce, decrease, lowest',
  refund: 'money back, reimburse, reimbursement',
  discount: 'promo, promotion, promotional, deal',
  cancel: 'terminate, termination, discontinue, unsubscribe, cancellation',
  technician:
    'tech, cable guy, repairman, repair man, repair guy, repair person, serviceman, service man, installer, engineer',
  appointment: 'appt',
  agent: 'representative, rep, human, real person, live person',
  slow: 'sluggish, crawl, slower, slowly, slowdown',
  lag: 'laggy, latency',
  throttle: 'slowed down on purpose, deprioritize',
  drop: `cut out, cuts out, cutting out, cut in and out, in and out, on and off, off and on, intermittent,
    intermittently, kicked off, comes and goes, goes out, going out, goes down,
    going down, drop out, dropout, craps out, conks out`,
  cap: 'allowance, limit, quota, allotment',
  gb: 'gig, gigabyte, tb, terabyte',
  restart: 'reboot, power cycle',
  blink: 'flash',
  orange: 'amber, yellow',
  freeze: 'frozen, froze, lock up',
  pixelate: 'pixel, pixelation, pixilated, tiling, blocky',
  sound: 'audio',
  caption: 'subtitle, closed caption, sub title',
  spam: 'robocall, robo call, telemarketer',
  scam: 'scammer, phishing, fraud',
  twice: 'double billed, double charged, double payment, duplicate, two times, 2 times, 2x',
  wrong:
    'incorrect, incorrectly, mistake, inaccurate, erroneous, not right, not correct, isnt right',
  buy: 'bought, purchase',
  child:
    'kid, children, son, daughter, grandson, granddaughter, teen, teenager, grandkid, grandchildren, toddler',
  computer: 'laptop, pc, desktop, macbook, chromebook',
  power: 'electricity',
  forgot: 'forget, forgotten, cant remember, dont remember, cannot remember',
  loud: 'louder',
  commercial: 'advert, advertisement',
  unwanted:
    'didnt want, did not want, never wanted, dont want, do not want, no longer want, dont need, do not need, no longer need',
  large: 'larger, big, bigger, huge, enormous, massive, giant',
  small: 'smaller, tiny',
  dead: 'died',
  send: 'sent',
  ring: 'rang, rung',
  hear: 'heard',
  speak: 'spoke, spoken',
  decline: 'refuse, reject, deny, wont let, wont accept, not accepted, doesnt accept',
  dollar: 'buck',
  movie: 'film',
  lose: 'lost',
  unasked: `unauthorized, without permission, without my permission, without my consent, without consent,
    without my knowledge, without asking, never ordered, didnt order, did not order, never authorized,
    didnt authorize, did not authorize, never agreed, didnt agree, did not agree, never asked for, didnt ask for,
    did not ask for, never requested, didnt request, did not request, never signed up, didnt sign up,
    did not sign up, never subscribed, didnt subscribe, without authorization, without my authorization,
    never approved, didnt approve, did not approve, never had, arent mine, isnt mine, not mine,
    nobody ordered, no one ordered`,
  overcharge: 'overbill, over charge, over bill',
  fail: 'didnt go through, not go through, wont go through, doesnt go through, never went through',
  silent: 'hear nothing, silence',
  unknown: 'dont recognize, do not recognize, unfamiliar, unrecognized, mystery, strange, weird',
  promise: 'quote, guarantee, advertise',
  ppv: 'pay per view',
  echeck: 'e check',
  email: 'e mail',
  poor: 'terrible, lousy, crappy, subpar, horrendous, atrocious, abysmal',
  steal: 'stole, stolen',
  constantly:
    'keeps, kept, times a day, every few minutes, randomly, random, all the time, over and over, repeatedly, continually, continuously, nonstop, non stop, frequently, constant, wont stop, wont quit, periodically',
  take: 'took, taken',
  arrive: 'show up, turn up',
  subscribe: 'pay for, paid for',
  credit: 'money off',
  remove: 'get rid of',
  disappear: 'vanish, gone, went away',
  noise: 'noisy',
  spend: 'spent',
  hang: 'hung',
  fall: 'fell, fallen',
  dig: 'dug',
  weak: 'weaker',
  fast: 'faster, fastest, quicker',
  nobody: 'no one',
  neighbor: 'neighbour, next door',
  retain: 'keep the, keep my, keep our',
  unseen: 'cant see, cannot see, doesnt see, dont see, not seeing',
  offline:
    'off line, cant get on, cannot get on, cant get online, cannot get online, cant get on line, cannot get on line, wont go online',
  return:
    'turned in, send back, sent back, give back, gave back, mail back, bring back, brought back, ship back',
  formerly: 'used to',
};
