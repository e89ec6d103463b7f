export {PropertyDetailScreen} from './PropertyDetailScreen';
