export {GateCodeEditorScreen} from './GateCodeEditorScreen';
