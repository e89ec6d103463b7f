import type {
  DeliveryArea,
  GateCode,
  GateCodeList,
  Property,
  PropertyList,
  ServerEvent,
} from '@/api/types';

export interface StoreSettings {
  name: string;
  accessCode: string;
  managerCode: string;
  deliveryArea: DeliveryArea;
}

export interface StoreListener {
  onEvent(event: ServerEvent): void;
  onSessionsRevoked(): void;
}

interface Row<T> {
  record: T;
  revision: number;
}

interface GateCodeRow extends Row<GateCode> {
  /** Every saved code, newest first. */
  codeHistory: string[];
}

export type PropertySeed = Partial<Property> & {
  /** Saved as version 1. */
  gateCode?: string;
};

/** The updatedBy of the writes that a test makes directly. */
const OTHER_USER_ID = '00000000-0000-4000-8000-000000000000';

function selectSince<T>(rows: Map<string, Row<T>>, cursor: number): T[] {
  return [...rows.values()]
    .filter(({revision}) => revision > cursor)
    .map(({record}) => record);
}

/** One store's data. Its methods skip validation, and notify open sockets as the routes do. */
export class FakeStore {
  readonly id: string = crypto.randomUUID();
  readonly name: string;
  readonly managerCode: string;
  readonly deliveryArea: DeliveryArea;
  accessCode: string;
  codeVersion = 1;
  readonly images = new Map<string, Blob>();
  readonly listeners = new Set<StoreListener>();

  private revision = 0;
  private properties = new Map<string, Row<Property>>();
  private gateCodes = new Map<string, GateCodeRow>();

  constructor({name, accessCode, managerCode, deliveryArea}: StoreSettings) {
    this.name = name;
    this.accessCode = accessCode.toUpperCase();
    this.managerCode = managerCode.toUpperCase();
    this.deliveryArea = deliveryArea;
  }

  /** Also returns a deleted property. */
  getProperty(id: string): Property | undefined {
    return this.properties.get(id)?.record;
  }

  getGateCode(propertyId: string): GateCode | undefined {
    return this.gateCodes.get(propertyId)?.record;
  }

  listProperties(cursor = 0): PropertyList {
    const properties = selectSince(this.properties, cursor);
    return {properties, cursor: this.revision};
  }

  listGateCodes(cursor = 0): GateCodeList {
    const gateCodes = selectSince(this.gateCodes, cursor).filter(
      ({propertyId}) => !this.getProperty(propertyId)?.deleted,
    );
    return {gateCodes, cursor: this.revision};
  }

  addProperty({gateCode, ...fields}: PropertySeed = {}): Property {
    const property = this.writeProperty({
      id: crypto.randomUUID(),
      name: 'Sample Court',
      type: 'apartment',
      street: '1250 North Sample Road',
      city: '',
      postcode: '',
      lat: null,
      lng: null,
      notes: '',
      mapImagePath: null,
      deleted: false,
      updatedAt: new Date().toISOString(),
      ...fields,
    });
    if (gateCode !== undefined) {
      this.setGateCode(property.id, gateCode);
    }
    return property;
  }

  updateProperty(id: string, fields: Partial<Property>): Property {
    const property = this.getProperty(id);
    if (property === undefined) {
      throw new Error(`No property has id ${id}`);
    }
    const updatedAt = new Date().toISOString();
    return this.writeProperty({...property, updatedAt, ...fields});
  }

  deleteProperty(id: string): void {
    this.updateProperty(id, {deleted: true});
  }

  /** Saves the next version, by default as another driver. fields overrides any of the record. */
  setGateCode(
    propertyId: string,
    code: string,
    fields: Partial<GateCode> = {},
  ): GateCode {
    const current = this.getGateCode(propertyId);
    const codeHistory = this.gateCodes.get(propertyId)?.codeHistory ?? [];
    const gateCode: GateCode = {
      propertyId,
      code,
      previousCode: codeHistory.find(old => old !== '' && old !== code) ?? null,
      version: (current?.version ?? 0) + 1,
      updatedAt: new Date().toISOString(),
      updatedBy: OTHER_USER_ID,
      ...fields,
    };
    this.revision += 1;
    this.gateCodes.set(propertyId, {
      record: gateCode,
      revision: this.revision,
      codeHistory: [code, ...codeHistory],
    });
    this.broadcastEvent({type: 'gatecode.updated', gateCode});
    return gateCode;
  }

  /** Returns the new mapImagePath. */
  addImage(image = new Blob(['map'], {type: 'image/jpeg'})): string {
    const extension = image.type === 'image/png' ? 'png' : 'jpg';
    const mapImagePath = `${crypto.randomUUID()}.${extension}`;
    this.images.set(mapImagePath, image);
    return mapImagePath;
  }

  /** Invalidates every token and closes every socket. */
  replaceAccessCode(accessCode: string): void {
    this.accessCode = accessCode.toUpperCase();
    this.codeVersion += 1;
    [...this.listeners].forEach(listener => listener.onSessionsRevoked());
  }

  /** Returns the function that restores today's records, which also invalidates every token. */
  createBackup(): () => void {
    const {revision, accessCode} = this;
    const properties = new Map(this.properties);
    const gateCodes = new Map(this.gateCodes);
    return () => {
      this.revision = revision;
      this.properties = new Map(properties);
      this.gateCodes = new Map(gateCodes);
      this.replaceAccessCode(accessCode);
    };
  }

  private writeProperty(property: Property): Property {
    this.revision += 1;
    this.properties.set(property.id, {
      record: property,
      revision: this.revision,
    });
    this.broadcastEvent({type: 'properties.changed'});
    return property;
  }

  private broadcastEvent(event: ServerEvent): void {
    this.listeners.forEach(listener => listener.onEvent(event));
  }
}
