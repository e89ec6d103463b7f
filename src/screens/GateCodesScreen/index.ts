export {GateCodesScreen} from './GateCodesScreen';
