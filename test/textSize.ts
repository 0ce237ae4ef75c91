import { Dimensions } from 'react-native';

/** Runs the tests of the current block on a 360 dp screen with the system's text size at 200%. */
export function installLargeText() {
  const initialWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: initialWindow }));
}
