export {StoreSettingsScreen} from './StoreSettingsScreen';
