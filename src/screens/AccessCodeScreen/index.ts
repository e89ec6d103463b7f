export {AccessCodeScreen} from './AccessCodeScreen';
