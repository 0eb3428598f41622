import { configure, render, type RenderResult } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import App from '../src/App';

setUpTests();
// Screens wait on Argon2id and a real server. This only guards against a hang.
configure({ asyncUtilTimeout: 60_000 });

/** Mounts the whole app on the phone host. Find things in it with `screen`. */
export function renderApp(): Promise<RenderResult> {
  return render(<App />);
}
