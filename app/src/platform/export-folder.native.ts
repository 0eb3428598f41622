import type { ChosenFolder } from '@keepsake/core';
import { Directory } from 'expo-file-system';
import { onErrand } from '../lib/lock/presence';
import { nameOf } from './native/exports/picked-folder';

export const canPickExportFolder: boolean = true;

export const canKeepUpToDate: boolean = false;

/** Null if the user backs out, which the picker reports by throwing. */
export async function pickExportFolder(): Promise<ChosenFolder | null> {
  try {
    const directory = await onErrand(() => Directory.pickDirectoryAsync());
    return { id: directory.uri, name: nameOf(directory).replace(/^primary:/, '') };
  } catch (error) {
    if (/cancel/i.test(String(error))) return null;
    throw error;
  }
}
