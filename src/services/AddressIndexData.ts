/** The addresses of one street in one city and postcode. The three arrays are parallel. */
export interface AddressIndexStreet {
  /** The normalized street name, without directionals and suffix. */
  nameKey: string;
  street: string;
  city: string;
  postcode: string;
  houseNumbers: string[];
  latitudes: number[];
  longitudes: number[];
}

/** The content of the file that `npm run build:address-index` writes. */
export interface AddressIndexData {
  formatVersion: number;
  streets: AddressIndexStreet[];
}
