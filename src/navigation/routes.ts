import type {NativeStackScreenProps} from '@react-navigation/native-stack';

type PropertyParams = {propertyId: string};

export type RootStackParamList = {
  AccessCode: undefined;
  Tabs: undefined;
  PropertyDetail: PropertyParams;
  PropertyMap: PropertyParams;
  /** Without propertyId the editor adds a property. */
  PropertyEditor: {propertyId?: string};
  StoreSettings: undefined;
  VoiceSearch: undefined;
  GateCodeEditor: PropertyParams;
  GateCodeConflict: PropertyParams;
  Confirmation: undefined;
};

export type TabParamList = {
  PropertyList: undefined;
  GateCodes: undefined;
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
