export interface Coordinates {
  lat: number;
  lng: number;
}

/** A street map that fills its parent, with one pin that is moved by drag or tap. */
export interface PinMapViewProps {
  /** The camera follows the pin. */
  position: Coordinates;
  colorScheme: 'light' | 'dark';
  pinColor: string;
  onPositionChange(position: Coordinates): void;
  /** Can be called repeatedly, and for a map that loaded in part. */
  onLoadError(): void;
}
