import { GuestUploads } from '@keepsake/core/links/guest/uploads';
import { visitLink } from '@keepsake/core/links/guest/visit';
import { sourceOf } from '@keepsake/core/media/bytes';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Alert } from 'react-native';
import {
  enableFolder,
  eventually,
  jpegLike,
  phoneAndServer,
  photos,
  signUp,
} from '../../../testing';
import { renderApp } from '../../../testing/render-app';
import { openPhoneHost } from '../../platform/native/host';

const server = phoneAndServer();

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

test("a phone makes a link, adopts a guest's upload, and disables the link", async () => {
  const copy = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons!.at(-1)!.onPress!());
  photos.add({ name: 'Own.JPG' });
  const client = await signUp(server);
  await enableFolder(client);
  const albumId = await client.albums.create('Party');
  await renderApp();
  await fireEvent.press(await screen.findByRole('tab', { name: /Albums/ }));
  await press(/^Party/);
  await press('Album options');
  await press(/Collect links/);
  await press('New link');
  await fireEvent.changeText(await screen.findByLabelText('Password (optional)'), 'cake');
  await press('Create link');
  await screen.findByText(/Needs a password/);
  await press('Copy link');
  await press('Show QR code');
  await screen.findByRole('img', { name: 'QR code of the link' });
  await press('Close');
  const url = copy.mock.calls[0]![0];

  const host = openPhoneHost();
  const uploads = new GuestUploads(await visitLink(host, url, 'cake'), () => undefined);
  await uploads.add([{ ...sourceOf(jpegLike(2000)), name: 'cake.jpg', modifiedAt: 1 }]);
  await client.library.sync();
  await eventually(async () =>
    expect(await client.albums.get(albumId)).toMatchObject({ count: 1 }),
  );

  await press('Disable link');
  await screen.findByText('No links yet');
  await expect(visitLink(host, url, 'cake')).rejects.toMatchObject({ code: 'link_inactive' });
});
