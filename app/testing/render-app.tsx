import { configure, render, type RenderResult } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import App from '../src/App';
import { PATIENCE_MS } from './phone';

setUpTests();
// The presets' own window is as wide as a tablet's.
const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window, screen: window });
configure({ asyncUtilTimeout: PATIENCE_MS });

/** Mounts the whole app on the phone host. Find things in it with `screen`. */
export function renderApp(): Promise<RenderResult> {
  return render(<App />);
}
