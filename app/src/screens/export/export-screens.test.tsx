import { fireEvent, screen } from '@testing-library/react-native';
import {
  disk,
  enableFolder,
  folderPicker,
  phoneAndServer,
  photos,
  pickedPath,
  signUp,
} from '../../../testing';
import { renderApp } from '../../../testing/render-app';

const server = phoneAndServer();

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

test('Settings exports to a chosen folder, and names a file that is damaged', async () => {
  photos.add({ name: 'Good.JPG' });
  const lost = photos.add({ name: 'Lost.JPG' });
  const client = await signUp(server);
  await enableFolder(client);
  await client.backup.catchUp();
  photos.remove(lost);
  const items = await client.library.items(await client.library.ids({ name: 'gallery' }));
  await server.damageFile(items.find(({ name }) => name === lost.name)!.shownFileId);
  await renderApp();

  await fireEvent.press(await screen.findByRole('tab', { name: /Settings/ }));
  await press(/Download all originals/);
  await screen.findByText('2 items');
  expect(screen.queryByText('Download as ZIP')).toBeNull();
  folderPicker.next = 'Out';
  await press(/Export to a folder/);
  await screen.findByText('1 file was not exported');
  screen.getByText('Lost.JPG');
  expect(screen.queryByText('Export complete')).toBeNull();
  expect(disk.filesIn(`${pickedPath('Out')}/2024`)).toEqual([
    `${pickedPath('Out')}/2024/05/Good.JPG`,
  ]);
});
