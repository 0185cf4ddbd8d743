import type {Migration} from '../platform/db/schemaBuilder';

/** Release 0.1.0 did not record who wrote an article. These are its starter guides, as it stored them. */
const RELEASED_HASHES = {
  'audio-language': 'b6cb6e1490fd8ad8',
  'bill-went-up': '55b4b4c5093161ca',
  'black-or-frozen-picture': 'bbd6abcb285b4943',
  'buffering-and-lag': '736754311719fd59',
  'call-quality': 'db746f64cde3b72a',
  'calling-features': 'd43ff92fd7680fac',
  'cancel-service': 'ba60770c5ef37ebc',
  'cards-and-declines': '29891a160ec2eb2d',
  'change-plan': 'd731b4337d99beb3',
  'closed-captions': '6d9692e6a6b70737',
  'contact-support': '56b7ed48ab8064a0',
  'data-allowance': '43c1de4c4036d620',
  'device-wont-connect': '7ed1b9f1b25e9f63',
  'emergency-calls': 'a824ac16a6d74f6c',
  'guide-and-on-demand': '7d2eacc8e7de34e3',
  'high-data-use': '378f1e2d6b86c580',
  'incoming-calls': 'e988b9b9bd5bc270',
  'internet-keeps-dropping': '4f401f36f9a9f016',
  'late-payment': '34249b3266485f4d',
  'missing-channels': '656e52524ae51f4a',
  'modem-lights': '498ca12d66241745',
  moving: '871d7ff12003f743',
  'no-dial-tone': '3f90c87ffb19ba92',
  'no-internet': 'f797862afb4feb6b',
  outages: 'efacbe12b9e409eb',
  'own-modem': '8c78c49ca4977e15',
  'parental-controls': 'd0f2b8f7fbeefe1b',
  'paying-your-bill': 'c9694f1c37dc8c9c',
  'picture-size': 'b605303f2becc8a2',
  'pixelated-picture': '1558d222048d46fd',
  'program-remote': 'eb66952f27c673cf',
  'reading-your-bill': '088b2da64c834a98',
  recordings: '6a21b21bc4e29a0c',
  'remote-not-working': 'b9a4ad7bb8d8881a',
  'restart-or-reset': 'b90a8d7c09b844c4',
  'return-equipment': '5486a376d777b715',
  'set-up-equipment': '7761ddda864ef372',
  'signing-in': '6758f6607dab94a9',
  'slow-internet': '188ecb1b1eeefe50',
  'sound-problems': 'b612badfef198b8b',
  'technician-visits': 'c4f3aa96800eea2b',
  'tv-no-signal': '5be01756cf86dfa9',
  'unwanted-calls': '3fd3a35617837117',
  voicemail: '6fa5414aa484d710',
  'wifi-coverage': '5d0444cbc4573663',
  'wifi-password': '2d91449efe85f441',
  'wifi-security': '24e2db72840844ca',
  'wrong-charge': 'e7a2043389974a17',
};

export const guides: Migration = async ({db, addColumn}) => {
  await addColumn('articles', 'starterHash', 'word?');
  for (const [id, starterHash] of Object.entries(RELEASED_HASHES)) {
    await db.updateTable('articles').set({starterHash}).where('id', '=', id).execute();
  }
};
