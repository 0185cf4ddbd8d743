/**
 * A word here is also read as its kind, so "no wifi in the den" meets "no wifi in one room".
 * Unlike a synonym it keeps its own meaning too, since a guide may be about just that one.
 */
export const KINDS: Record<string, string> = {
  room: `bedroom kitchen bathroom basement attic garage den porch patio deck backyard upstairs
    downstairs workshop shed sunroom hallway loft balcony cellar nursery barn playroom lanai
    guesthouse studio`,
  device: `computer tablet ipad kindle printer thermostat doorbell alexa console xbox playstation
    nintendo roku chromecast firestick gadget camera sonos peloton roomba wyze arlo dell lenovo hp
    imac oculus`,
  channel: `espn hbo fox cbs nbc abc cnn msnbc pbs tnt tbs amc hgtv hallmark showtime starz cinemax
    bravo nickelodeon univision telemundo newsmax cnbc cspan tcm tlc mtv syfy fx cw metv bally nesn
    msg qvc gsn lifetime`,
  streaming: 'netflix youtube hulu peacock twitch tiktok spotify paramount sling disney tubi fubo',
  gaming: 'fortnite minecraft roblox warzone valorant overwatch multiplayer apex fifa madden gamer',
  sports: 'football baseball basketball hockey soccer golf nascar nfl nba mlb nhl playoffs',
  tv: 'vizio tcl hisense toshiba insignia panasonic sony lg',
  soundbar: 'bose yamaha denon',
  competitor: 'verizon fios att tmobile starlink directv dish frontier centurylink ooma vonage',
  email: 'gmail hotmail yahoo aol',
  abroad: `mexico canada england uk ireland europe india china philippines germany france italy japan
    korea vietnam brazil australia overseas international poland greece spain israel ukraine russia
    jamaica haiti cuba colombia nigeria pakistan`,
  date: 'monday tuesday wednesday thursday friday saturday sunday tomorrow',
  month: 'january february march april june july august september october november december',
  card: 'visa mastercard amex',
  noise: 'static hum buzz hiss crackle scratchy screech squeal whine',
  color: 'red orange green purple pink',
};
