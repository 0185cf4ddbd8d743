import {G} from 'react-native-svg';
import {Box, Cord, Label, Light, Port, Router, Stroke} from './parts';

const LIGHTS = [
  ['Power', 'steady', 'Steady'],
  ['Downstream', 'steady', 'Steady'],
  ['Upstream', 'blinking', 'Blinking'],
  ['Online', 'dark', 'Dark'],
] as const;

const standingModem = (
  <>
    <Box x={24} y={22} w={56} h={106} r={10} />
    {[42, 62, 82].map(y => (
      <Light key={y} x={52} y={y} />
    ))}
    <Label x={52} y={150}>
      Modem
    </Label>
  </>
);

export const modemPictures = {
  'modem-lights': (
    <>
      <Box x={30} y={6} w={150} h={140} r={14} />
      <Stroke d="M50 153h110" width={4} />
      {LIGHTS.map(([name, state, meaning], row) => (
        <G key={name} transform={`translate(0 ${29 + row * 31})`}>
          <Light x={54} y={0} state={state} />
          <Label x={76} y={5} from>
            {name}
          </Label>
          <Stroke d="M188 0h14" width={1} />
          <Label x={208} y={5} ink="muted" from>
            {meaning}
          </Label>
        </G>
      ))}
    </>
  ),
  'modem-ports': (
    <>
      <Box x={4} y={10} w={292} h={76} />
      <Cord d="M40 64v58M112 64v58M260 64v58" ink="muted" />
      <Cord d="M188 64v58" />
      <Port x={40} y={56} kind="phone" name="Tel 1" />
      <Port x={112} y={56} kind="ethernet" name="Ethernet" />
      <Port x={188} y={56} kind="coax" name="Cable In" ink="link" />
      <Port x={260} y={56} kind="power" name="Power" />
      <Label x={40} y={144}>
        Phone
      </Label>
      <Label x={112} y={144}>
        Router
      </Label>
      <Label x={188} y={144} ink="link">
        Wall
      </Label>
      <Label x={260} y={144}>
        Outlet
      </Label>
    </>
  ),
  'modem-power': (
    <>
      <Cord d="M80 110c50 0 30-44 76-44" />
      {standingModem}
      <Stroke d="M192 59h14M192 73h14" width={3} />
      <Box x={156} y={48} w={36} h={36} r={6} marked />
      <Box x={232} y={30} w={50} h={76} />
      <Stroke d="M251 46v10M263 46v10M251 80v10M263 80v10" width={3} />
      <Stroke ink="link" d="M160 30h46m-6-6l6 6-6 6M166 24l-6 6 6 6" />
      <Label x={250} y={128}>
        Wall outlet
      </Label>
    </>
  ),
  'reset-button': (
    <>
      <Box x={20} y={10} w={260} h={72} />
      <Cord d="M85 60v44" />
      <Port x={85} y={54} kind="power" name="Power" ink="link" />
      <Port x={215} y={54} kind="pinhole" name="Reset" ink="bad" />
      <Stroke ink="bad" d="M215 104V66m-5 6l5-6 5 6" />
      <Label x={85} y={126} ink="link">
        Unplug to restart
      </Label>
      <Label x={85} y={144}>
        Keeps settings
      </Label>
      <Label x={215} y={126} ink="bad">
        Factory reset
      </Label>
      <Label x={215} y={144}>
        Erases settings
      </Label>
    </>
  ),
  'modem-and-router': (
    <>
      {standingModem}
      <Stroke d="M160 56l-6-40M276 56l6-40" width={4} />
      <Box x={140} y={56} w={154} h={58} />
      <Cord d="M82 112c30 0 24 20 56 20q32 0 32-30" />
      <Port x={170} y={94} kind="ethernet" name="WAN" ink="link" />
      <Port x={226} y={94} kind="ethernet" name="1" />
      <Port x={264} y={94} kind="ethernet" name="2" />
      <Label x={230} y={150}>
        Router
      </Label>
    </>
  ),
  'router-label': (
    <>
      <Router x={42} y={100} />
      <Stroke d="M76 84l26-62M76 98l26 40" width={1} />
      <Box x={104} y={14} w={190} h={132} />
      <Label x={120} y={38} ink="muted" from>
        Network name (SSID)
      </Label>
      <Label x={120} y={56} from>
        Home-1234
      </Label>
      <Box x={112} y={66} w={174} h={44} r={6} marked />
      <Label x={120} y={84} ink="link" from>
        Password or key
      </Label>
      <Label x={120} y={102} from>
        • • • • • • • • • •
      </Label>
      <Stroke d="M122 120v16m4 0v-16m7 0v16m3 0v-16m8 0v16m4 0v-16m3 0v16m8 0v-16m5 0v16m3 0v-16m8 0v16" />
    </>
  ),
  'router-placement': (
    <>
      <Stroke d="M14 56L150 6l136 50M30 52v102h240V52M104 154v-26M196 154v-26" />
      <Router x={150} y={104} />
      <Stroke d="M116 106h68" width={3} />
      <Stroke
        ink="link"
        d="M108 66q-10 16 0 32M92 58q-15 24 0 48M192 66q10 16 0 32M208 58q15 24 0 48"
      />
      <Label x={150} y={48} ink="good">
        High and central
      </Label>
      <Stroke ink="good" width={3} d="M141 128l7 7 12-15" />
      <Stroke ink="bad" width={3} d="M61 117l10 10m0-10l-10 10M229 117l10 10m0-10l-10 10" />
      <Label x={66} y={146}>
        Floor
      </Label>
      <Label x={234} y={146}>
        Cabinet
      </Label>
    </>
  ),
};
