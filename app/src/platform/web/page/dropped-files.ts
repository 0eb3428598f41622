import { isLitterFolder } from '@keepsake/core/ports/folder-rules';
import type { PickedFile } from '../source/picked-files';

async function childrenOf(directory: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = directory.createReader();
  const children: FileSystemEntry[] = [];
  // Each call gives a hundred at most.
  for (;;) {
    const some = await new Promise<FileSystemEntry[]>((done, fail) =>
      reader.readEntries(done, fail),
    );
    if (some.length === 0) return children;
    children.push(...some);
  }
}

async function filesUnder(entry: FileSystemEntry, folder: string): Promise<PickedFile[]> {
  const { name } = entry;
  try {
    if (entry.isFile) {
      const fileEntry = entry as FileSystemFileEntry;
      return [
        { folder, name, file: await new Promise((done, fail) => fileEntry.file(done, fail)) },
      ];
    }
    if (folder && isLitterFolder(name)) return [];
    const inner = folder ? `${folder}/${name}` : name;
    const children = await childrenOf(entry as FileSystemDirectoryEntry);
    return (await Promise.all(children.map((child) => filesUnder(child, inner)))).flat();
  } catch {
    return [{ folder, name, file: null }];
  }
}

/** Every dropped file, and every file in a dropped folder. Call it during the drop event. */
export async function droppedFiles(data: DataTransfer): Promise<PickedFile[]> {
  const found = [...data.items].map((item) => {
    const entry = item.webkitGetAsEntry();
    if (entry?.isDirectory) return filesUnder(entry, '');
    const file = item.getAsFile();
    return file ? [{ folder: '', name: file.name, file }] : [];
  });
  return (await Promise.all(found)).flat();
}
