export interface SitePlanDetails {
  streetName: string;
  hasGate: boolean;
}

export interface SitePlanLayout {
  width: number;
  height: number;
  /** Returns SVG fragments, from back to front. */
  draw(details: SitePlanDetails): string[];
}
