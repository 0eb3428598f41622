import type { Tile } from '@keepsake/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, EmptyState, IconButton, Text, Unread, toast, toastError } from '../../components';
import { Slide } from '../../components/memories/Slide';
import { useDeskInput } from '../../components/viewer/desk-input';
import { useSubmit } from '../../lib/account/use-submit';
import { usePresence } from '../../lib/lock/presence';
import { memoryWords } from '../../lib/memories';
import { useBlockScreenshots } from '../../lib/screenshots';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';
import { ForcedScheme, overPicture, radius, space } from '../../theme';

const noZoom = (): void => undefined;

function Player(props: { tiles: Tile[]; albumName: string; onClose(): void }): ReactElement {
  const { tiles, albumName, onClose } = props;
  const { t } = useTranslation('memories');
  const [wanted, setWanted] = useState(0);
  const [playing, setPlaying] = useState(true);
  const [muted, setMuted] = useState(false);
  const [saved, setSaved] = useState(false);
  const away = usePresence((presence) => presence.away);
  const last = tiles.length - 1;
  const index = Math.min(wanted, last);
  const tile = tiles[index]!;
  const move = (by: 1 | -1): void => setWanted(Math.max(0, Math.min(last, index + by)));
  const toggle = (): void => setPlaying(!playing);
  const save = useSubmit(async () => {
    const { albums } = getClient();
    await albums.add(
      await albums.create(albumName),
      tiles.map(({ id }) => id),
    );
    setSaved(true);
    toast(t('saved', { name: albumName }));
  }, toastError);

  useDeskInput(useIsFocused(), noZoom, {
    ArrowLeft: () => move(-1),
    ArrowRight: () => move(1),
    Escape: onClose,
    ' ': toggle,
  });

  return (
    <>
      <View aria-hidden style={styles.steps}>
        {tiles.map(({ id }, place) => (
          <View key={id} style={[styles.step, place > index && styles.ahead]} />
        ))}
      </View>
      <View
        role="img"
        accessible
        aria-label={t('position', { name: tile.name, place: index + 1, total: tiles.length })}
        style={styles.fill}
      >
        <Slide
          key={tile.id}
          tile={tile}
          playing={playing && !away}
          muted={muted}
          onEnd={() => (index < last ? move(1) : setPlaying(false))}
        />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="play-skip-back"
          label={t('previous')}
          disabled={index === 0}
          onPress={() => move(-1)}
        />
        <IconButton
          icon={playing ? 'pause' : 'play'}
          label={t(playing ? 'pause' : 'play')}
          onPress={toggle}
        />
        <IconButton
          icon="play-skip-forward"
          label={t('next')}
          disabled={index === last}
          onPress={() => move(1)}
        />
        {tiles.some(({ type }) => type === 'video') && (
          <IconButton
            icon={muted ? 'volume-mute-outline' : 'volume-high-outline'}
            label={t(muted ? 'unmute' : 'mute')}
            onPress={() => setMuted(!muted)}
          />
        )}
        <Button
          kind="link"
          label={t('save')}
          busy={save.busy}
          disabled={saved}
          onPress={save.submit}
        />
      </View>
    </>
  );
}

export default function StoryScreen({ navigation, route }: ScreenProps<'Story'>): ReactElement {
  const { t } = useTranslation(['memories', 'common']);
  const { from, to } = route.params;
  const { title, when, albumName } = memoryWords(route.params);
  const tiles = useQuery({
    queryKey: ['library', 'story', from, to],
    queryFn: () => getClient().memories.tiles({ from, to }),
  });
  useBlockScreenshots();

  return (
    <ForcedScheme value="dark">
      <SafeAreaView role="main" style={styles.screen}>
        <StatusBar style="light" />
        <View style={styles.head}>
          <View style={styles.fill}>
            <Text role="heading" bold>
              {title}
            </Text>
            <Text variant="footnote" tone="secondary">
              {when}
            </Text>
          </View>
          <IconButton icon="close" label={t('common:close')} onPress={navigation.goBack} />
        </View>
        {!tiles.data && <Unread query={tiles} />}
        {tiles.data?.length === 0 && <EmptyState icon="images-outline" title={t('empty')} />}
        {!!tiles.data?.length && (
          <Player tiles={tiles.data} albumName={albumName} onClose={navigation.goBack} />
        )}
      </SafeAreaView>
    </ForcedScheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: overPicture.backdrop },
  fill: { flex: 1 },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  steps: { flexDirection: 'row', gap: 2, paddingHorizontal: space.lg, paddingBottom: space.sm },
  step: { flex: 1, height: 3, borderRadius: radius.round, backgroundColor: overPicture.text },
  ahead: { opacity: 0.3 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
});
