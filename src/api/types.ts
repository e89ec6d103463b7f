import type {components} from './generated/schema';

type Schemas = components['schemas'];

export type AuthMessage = Schemas['AuthMessage'];
export type DeliveryArea = Schemas['DeliveryArea'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type GateCode = Schemas['GateCode'];
export type GateCodeConflict = Schemas['GateCodeConflict'];
export type GateCodeList = Schemas['GateCodeList'];
export type GateCodeUpdate = Schemas['GateCodeUpdate'];
export type Property = Schemas['Property'];
export type PropertyCreate = Schemas['PropertyCreate'];
export type PropertyList = Schemas['PropertyList'];
export type PropertyType = Schemas['PropertyType'];
export type PropertyUpdate = Schemas['PropertyUpdate'];
export type Role = Schemas['Role'];
export type SessionResponse = Schemas['SessionResponse'];
export type UnlockResponse = Schemas['UnlockResponse'];

export type ServerEvent =
  | Schemas['AuthenticatedEvent']
  | Schemas['GateCodeUpdatedEvent']
  | Schemas['HeartbeatEvent']
  | Schemas['PropertiesChangedEvent'];
