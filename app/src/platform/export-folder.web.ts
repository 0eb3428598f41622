import type { ChosenFolder } from '@keepsake/core';
import { chooseDesktopFolder, isDesktopWindow } from './web/desktop';
import { rememberFolder } from './web/exports/chosen-folders';

const { showDirectoryPicker } = globalThis as {
  showDirectoryPicker?(options: object): Promise<FileSystemDirectoryHandle>;
};

export const canPickExportFolder: boolean = isDesktopWindow || showDirectoryPicker !== undefined;

/** Only the desktop app runs, and may write, while its window is closed. */
export const canKeepUpToDate: boolean = isDesktopWindow;

/** Null if the user backs out. */
export async function pickExportFolder(): Promise<ChosenFolder | null> {
  if (isDesktopWindow) return chooseDesktopFolder();
  try {
    const handle = await showDirectoryPicker!({ id: 'export', mode: 'readwrite' });
    return { id: await rememberFolder(handle), name: handle.name };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  }
}
