export { chooseDesktopFile, chooseDesktopFolder } from './choice';
export { desktopEngine, useDesktopGone } from './connection';
export { isDesktopWindow } from './is-window';
