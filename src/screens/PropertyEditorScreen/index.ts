export {PropertyEditorScreen} from './PropertyEditorScreen';
