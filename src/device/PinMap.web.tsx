export {PinPlot as PinMap} from '../components/basics/PinPlot';
