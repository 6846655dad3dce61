import { Dimensions } from 'react-native';

/** Sets a phone-sized window. Call it before rendering. The Jest preset's has a font scale of 2. */
export function setPhoneWindow({ fontScale = 1 } = {}) {
  const metrics = { width: 390, height: 844, scale: 1, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}
