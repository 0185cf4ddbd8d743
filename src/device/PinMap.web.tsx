import type {PinMapProps} from './PinMap';

export const PinMap = ({fallback}: PinMapProps) => fallback;
