export {PropertyListScreen} from './PropertyListScreen';
