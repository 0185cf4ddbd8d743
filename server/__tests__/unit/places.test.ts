import {timeZoneOfZip} from '../../src/account/records/places';

test.each([
  ['00901', 'America/Puerto_Rico'],
  ['00802', 'America/St_Thomas'],
  ['96910', 'Pacific/Guam'],
  ['96950', 'Pacific/Saipan'],
  ['96799', 'Pacific/Pago_Pago'],
  ['85288', 'America/Phoenix'],
  ['00000', null],
])('ZIP code %s is in %s', (zip, zone) => expect(timeZoneOfZip(zip)).toBe(zone));
