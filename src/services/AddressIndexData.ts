/** The content of the file that `npm run build:address-index` writes. */
export interface AddressIndexData {
  formatVersion: number;
}
