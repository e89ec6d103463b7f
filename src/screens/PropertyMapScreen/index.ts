export {PropertyMapScreen} from './PropertyMapScreen';
