import { isDesktopWindow } from './desktop/is-window';
import { startEarly } from './start-worker';

// The engine loads beside the page's own bundle. It opens nothing until the page tells it to start.
if (!isDesktopWindow && isSecureContext) startEarly('engine');
