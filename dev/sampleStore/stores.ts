import type {DeliveryArea} from '@/api/types';

export interface TestStore {
  name: string;
  accessCode: string;
  managerCode: string;
  deliveryArea: DeliveryArea;
}

export const SAMPLE_CITY = 'Fairview';
export const SAMPLE_POSTCODE = '75069';

const deliveryArea: DeliveryArea = {lat: 33.145, lng: -96.62, radiusKm: 8};

export const SAMPLE_STORE: TestStore = {
  name: 'Northside Pizza',
  accessCode: 'NORTH24',
  managerCode: 'MANAGER24',
  deliveryArea,
};

export const EMPTY_STORE: TestStore = {
  name: 'Lakeside Pizza',
  accessCode: 'LAKE24',
  managerCode: 'MANAGER42',
  deliveryArea,
};
