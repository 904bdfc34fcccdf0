import { useWindowDimensions } from 'react-native';

const NARROWEST_LINE = 300;

/** True where large text or a zoomed window leaves too little room to set things side by side. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_LINE;
}
