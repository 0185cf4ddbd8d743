/**
 * A word here is also read as its kind, so "no wifi in the den" meets "no wifi in one room".
 * Unlike a synonym it keeps its own meaning too, since a guide may be about just that one.
 */
export const KINDS: Record<string, string> = {
  room: `bedroom kitchen bathroom basement attic garage den porch patio deck backyard upstairs
    downstairs workshop shed sunroom hallway loft balcony cellar nursery barn`,
  device: `computer tablet ipad kindle printer thermostat doorbell alexa console xbox playstation
    nintendo roku chromecast firestick gadget`,
  channel: `espn hbo fox cbs nbc abc cnn msnbc pbs tnt tbs amc hgtv hallmark showtime starz cinemax
    bravo nickelodeon univision telemundo`,
  streaming: 'netflix youtube hulu peacock twitch tiktok spotify paramount sling',
  gaming: 'fortnite minecraft roblox warzone valorant overwatch multiplayer',
  abroad: `mexico canada england uk ireland europe india china philippines germany france italy japan
    korea vietnam brazil australia overseas international`,
  date: 'monday tuesday wednesday thursday friday saturday sunday tomorrow',
  card: 'visa mastercard amex',
  noise: 'static hum buzz hiss crackle scratchy screech',
};
