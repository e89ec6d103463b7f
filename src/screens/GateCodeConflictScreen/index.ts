export {GateCodeConflictScreen} from './GateCodeConflictScreen';
