import type { PickedFile } from '../source/picked-files';

/** Opens the browser's dialog for files, or for all the files of one folder. Empty if cancelled. */
export function askForFiles(wholeFolder: boolean): Promise<PickedFile[]> {
  // No `accept`: it would hide RAW files, and makes iOS convert HEIC to JPEG.
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    webkitdirectory: wholeFolder,
  });
  // Safari drops the change event of an input that is not in the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) => ({
          folder: file.webkitRelativePath.split('/').slice(0, -1).join('/'),
          name: file.name,
          file,
        })),
      );
    };
    input.click();
  });
}
