import {Box, Cord, Label, Port, Stroke} from './parts';

export const tvPictures = {
  remote: (
    <>
      <Box x={116} y={3} w={68} h={154} r={20} />
      <Box x={126} y={16} w={18} h={12} r={6} marked />
      <Box x={156} y={16} w={18} h={12} r={6} marked />
      <Box x={126} y={40} w={18} h={12} r={4} marked />
      <Box x={156} y={40} w={18} h={12} r={4} marked />
      <Box x={130} y={62} w={40} h={40} r={20} />
      <Box x={143} y={75} w={14} h={14} r={7} />
      <Box x={126} y={110} w={18} h={12} r={4} marked />
      <Box x={156} y={110} w={18} h={12} r={4} marked />
      <Stroke d="M135 133h2m12 0h2m12 0h2M135 144h2m12 0h2m12 0h2" width={5} />
      <Stroke
        ink="link"
        width={1}
        d="M92 22h34M174 22h34M92 46h34M174 46h34M92 116h34M174 116h34"
      />
      <Label x={66} y={26}>
        Input
      </Label>
      <Label x={214} y={26} from>
        Power
      </Label>
      <Label x={74} y={51}>
        TV
      </Label>
      <Label x={214} y={51} from>
        Cable
      </Label>
      <Label x={64} y={120}>
        Setup
      </Label>
      <Label x={214} y={120} from>
        Guide
      </Label>
    </>
  ),
  'remote-batteries': (
    <>
      <Box x={10} y={18} w={280} h={104} r={30} />
      <Stroke d="M56 30h188v80H56zM58 50l4-8 4 16 4-16 4 16 4-8M242 90l-4-8-4 16-4-16-4 16-4-8" />
      <Box x={80} y={37} w={152} h={26} r={4} marked />
      <Box x={232} y={44} w={7} h={12} r={2} marked />
      <Box x={68} y={77} w={152} h={26} r={4} marked />
      <Box x={61} y={84} w={7} h={12} r={2} marked />
      <Stroke ink="link" d="M92 50h12M208 50h12m-6-6v12M80 90h12m-6-6v12M196 90h12" />
      <Label x={150} y={146}>
        Flat end against the spring
      </Label>
    </>
  ),
  'tv-input': (
    <>
      <Box x={8} y={8} w={200} h={126} />
      <Stroke d="M108 136v14M74 152h68" width={4} />
      <Label x={108} y={36} ink="muted">
        Antenna
      </Label>
      <Box x={52} y={46} w={112} h={28} r={6} marked />
      <Stroke ink="link" d="M62 60l4 5 8-10" />
      <Label x={108} y={65} ink="link">
        HDMI 1
      </Label>
      <Label x={108} y={94} ink="muted">
        HDMI 2
      </Label>
      <Label x={108} y={120} ink="muted">
        AV
      </Label>
      <Box x={240} y={48} w={42} h={104} r={14} />
      <Box x={250} y={60} w={22} h={14} r={6} marked />
      <Box x={249} y={88} w={24} h={24} r={12} />
      <Stroke ink="link" width={1} d="M261 60V38" />
      <Label x={261} y={30} ink="link">
        Input
      </Label>
    </>
  ),
  'box-to-tv': (
    <>
      <Box x={4} y={50} w={160} h={62} />
      <Box x={184} y={24} w={112} h={88} />
      <Cord d="M42 98v36" ink="muted" />
      <Cord d="M122 96c0 54 118 54 118 0" />
      <Port x={42} y={90} kind="coax" name="Cable In" />
      <Port x={122} y={90} kind="hdmi" name="HDMI Out" ink="link" />
      <Port x={240} y={90} kind="hdmi" name="HDMI 1" ink="link" />
      <Label x={84} y={40}>
        Cable box
      </Label>
      <Label x={240} y={16}>
        TV
      </Label>
      <Label x={42} y={154}>
        Wall
      </Label>
    </>
  ),
};
