import type { Comment, Thread } from '@keepsake/core/comments/api';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, Pills, Screen, Text, Unread } from '../../components';
import { VaultGate } from '../../components/lock/VaultGate';
import { CommentInput } from '../../components/sharing/CommentInput';
import { askFirst } from '../../lib/sharing/ask-first';
import { useSyncOnOpen, useThreads } from '../../lib/sharing/reads';
import type { ScreenProps } from '../../navigation/types';
import { getClient } from '../../state/engine';
import { space } from '../../theme';

const PRIVATE = 'private';
const keyOf = ({ album }: Thread): string => album?.id ?? PRIVATE;

function CommentRow({ id, text, author, createdAt, waiting }: Comment): ReactElement {
  const { t } = useTranslation('sharing');
  const when = waiting ? t('comments.waiting') : dayjs(createdAt).format(t('comments.timeFormat'));
  const remove = (): void =>
    askFirst(
      {
        title: t('comments.deleteTitle'),
        message: text,
        confirmLabel: t('comments.deleteConfirm'),
      },
      () => getClient().comments.delete(id),
    );
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="footnote" tone="secondary">
          {`${author ?? t('you')} · ${when}`}
        </Text>
        <Text selectable>{text}</Text>
      </View>
      {author === null && (
        <IconButton
          kind="bare"
          icon="trash-outline"
          label={t('comments.delete')}
          onPress={remove}
        />
      )}
    </View>
  );
}

function Comments({ route }: ScreenProps<'Comments'>): ReactElement {
  const { t } = useTranslation('sharing');
  const { itemId, albumId } = route.params;
  useSyncOnOpen();
  const query = useThreads(itemId);
  const [chosen, choose] = useState(albumId ?? PRIVATE);
  const threads = query.data ?? [];
  const thread = threads.find((one) => keyOf(one) === chosen) ?? threads[0];

  if (!thread)
    return (
      <Screen title={t('comments.title')}>
        {query.data ? (
          <EmptyState icon="chatbubble-outline" title={t('comments.gone')} />
        ) : (
          <Unread query={query} />
        )}
      </Screen>
    );

  const { album, comments, canComment } = thread;
  const options = threads.map((one) => {
    const name = one.album?.name ?? t('comments.private');
    return {
      value: keyOf(one),
      label: one.comments.length ? `${name} (${one.comments.length})` : name,
    };
  });
  const footer = canComment ? (
    <CommentInput itemId={itemId} albumId={album?.id ?? null} />
  ) : (
    <Text center variant="footnote" tone="secondary">
      {t('comments.viewerNote')}
    </Text>
  );
  return (
    <Screen title={t('comments.title')} footer={footer}>
      {threads.length > 1 && (
        <Pills
          label={t('comments.where')}
          options={options}
          value={keyOf(thread)}
          onChange={choose}
        />
      )}
      <Text variant="footnote" tone="secondary">
        {album ? t('comments.albumNote', { name: album.name }) : t('comments.privateNote')}
      </Text>
      {comments.map((comment) => (
        <CommentRow key={comment.id} {...comment} />
      ))}
      {comments.length === 0 && <EmptyState icon="chatbubble-outline" title={t('comments.none')} />}
    </Screen>
  );
}

export default function CommentsScreen(props: ScreenProps<'Comments'>): ReactElement {
  const comments = <Comments {...props} />;
  return props.route.params.vault ? <VaultGate>{comments}</VaultGate> : comments;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1, gap: 2 },
});
