export { chooseDesktopFile, chooseDesktopFolder } from './choice';
export { desktopEngine, isDesktopWindow, useDesktopGone } from './connection';
