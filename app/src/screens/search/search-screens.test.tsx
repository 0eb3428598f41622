import { readFileSync } from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enableFolder, phoneAndServer, photos, signUp, system } from '../../../testing';
import { battery } from '../../../testing/fakes/tflite';
import { nodeRequire } from '../../../testing/native-modules';
import { renderApp } from '../../../testing/render-app';

const { hasModels, serveModels } = nodeRequire('../../testing/models.ts');
const { hasMedia, mediaDir } = nodeRequire('../../testing/media.ts');
const server = phoneAndServer();
const patiently = { timeout: 40_000 };

(hasModels && hasMedia ? test : test.skip)(
  'the phone indexes only when open or charging, then finds a beach and a face',
  async () => {
    serveModels(server.dataDir);
    photos.add({ name: 'A.JPG', bytes: readFileSync(`${mediaDir}/scenes/scene-001.jpg`) });
    photos.add({ name: 'B.JPG', bytes: readFileSync(`${mediaDir}/faces/face-013.jpg`) });
    const client = await signUp(server);
    await enableFolder(client);
    await client.backup.catchUp();
    await client.media.makePreviews();

    system.setAppState('background');
    await client.search.index();
    expect(await client.search.status()).toMatchObject({ indexed: 0, total: 2 });
    battery.isCharging = true;
    await client.search.index();
    expect(await client.search.status()).toMatchObject({ indexed: 2 });

    expect((await client.search.query('beach')).ids).toHaveLength(1);

    system.setAppState('active');
    await renderApp();
    await fireEvent.press(await screen.findByRole('tab', { name: /Search/ }));
    await screen.findByRole('button', { name: 'Unnamed person, 1 photo' }, patiently);
    await fireEvent.changeText(screen.getByLabelText('Search your photos'), 'Beach');
    await waitFor(() => expect(screen.queryByText('See all people')).toBeNull(), patiently);
    await screen.findByLabelText('Photo A.JPG', {}, patiently);
    expect(screen.queryByLabelText('Photo B.JPG')).toBeNull();
  },
);
