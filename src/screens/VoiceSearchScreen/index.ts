export {VoiceSearchScreen} from './VoiceSearchScreen';
