/** Browsers have no map of their own, so there the pin is typed and opens as a link. */
export const hasMap = false;

export function PinMap(): null {
  return null;
}
