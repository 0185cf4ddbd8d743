import {Box, Cord, Label, Port, Stroke} from './parts';

export const cablePictures = {
  'coax-connector': (
    <>
      <Stroke d="M12 80h84" width={12} />
      <Box x={84} y={67} w={44} h={26} r={3} />
      <Box x={128} y={60} w={34} h={40} r={4} marked />
      <Stroke ink="link" d="M128 73h34M128 87h34M134 50c2-22 22-22 24 0m-7-5l7 6 5-8" />
      <Stroke ink="warning" width={3} d="M164 80h18" />
      <Box x={204} y={68} w={36} h={24} r={2} />
      <Stroke d="M211 68l3 24M219 68l3 24M227 68l3 24" width={1} />
      <Box x={240} y={26} w={30} h={108} r={4} />
      <Label x={128} y={20} ink="link">
        Clockwise, finger tight
      </Label>
      <Stroke d="M174 90v30" width={1} />
      <Label x={164} y={138} ink="warning">
        Straight pin
      </Label>
    </>
  ),
  splitter: (
    <>
      <Box x={10} y={48} w={44} h={64} />
      <Cord d="M40 80h70M194 64c30 0 24-28 50-28M194 96c30 0 24 28 50 28" ink="muted" />
      <Port x={32} y={80} kind="coax" />
      <Box x={120} y={48} w={60} h={64} r={6} />
      <Box x={104} y={71} w={16} h={18} r={3} marked />
      <Box x={180} y={55} w={16} h={18} r={3} marked />
      <Box x={180} y={87} w={16} h={18} r={3} marked />
      <Stroke d="M128 80h16l16-16h12M144 80l16 16h12" />
      <Label x={32} y={38}>
        Wall
      </Label>
      <Label x={150} y={38}>
        Splitter
      </Label>
      <Label x={256} y={24}>
        Modem
      </Label>
      <Label x={256} y={146}>
        Cable box
      </Label>
      <Label x={130} y={136} ink="link">
        Tighten all three
      </Label>
    </>
  ),
  'cable-ends': (
    <>
      <Cord d="M40 96v50M114 96v50M188 96v50M260 96v50" ink="muted" />
      <Box x={30} y={68} w={20} h={38} r={3} />
      <Stroke d="M40 68v-8M30 80h20" />
      <Box x={100} y={66} w={28} h={40} r={3} />
      <Stroke d="M110 70v22h8V70" />
      <Box x={175} y={66} w={26} h={14} r={2} />
      <Box x={170} y={78} w={36} h={30} r={5} />
      <Box x={251} y={74} w={18} h={28} r={3} />
      <Stroke d="M257 78v14h6V78" />
      <Port x={40} y={40} kind="coax" name="Coaxial" ink="link" />
      <Port x={114} y={40} kind="ethernet" name="Ethernet" ink="link" />
      <Port x={188} y={40} kind="hdmi" name="HDMI" ink="link" />
      <Port x={260} y={40} kind="phone" name="Phone" ink="link" />
    </>
  ),
  'phone-port': (
    <>
      <Box x={6} y={28} w={130} h={70} />
      <Cord d="M40 78c0 70 90 56 152 36" />
      <Port x={40} y={72} kind="phone" name="Tel 1" ink="link" />
      <Port x={100} y={72} kind="phone" name="Tel 2" />
      <Box x={190} y={66} w={92} h={62} r={12} />
      <Stroke d="M194 54q0-14 42-14t42 14" width={12} />
      {[82, 97, 112].map(y => (
        <Stroke key={y} d={`M220 ${y}h2m13 0h2m13 0h2`} width={6} />
      ))}
      <Label x={71} y={18}>
        Modem
      </Label>
      <Label x={236} y={150}>
        One corded phone
      </Label>
    </>
  ),
};
