import type { BackupProblem } from '@keepsake/core';

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  Text,
  Unread,
  toast,
  toastError,
} from '../../components';
import { i18n } from '../../i18n';
import { getClient } from '../../state/engine';
import { space, themed } from '../../theme';

const PAGE = 100;

function retry(assetIds?: string[]): void {
  toast(i18n.t('backup:skipped.retrying'));
  getClient().backup.retry(assetIds).catch(toastError);
}

function ProblemRow({ problem }: { problem: BackupProblem }): ReactElement {
  const { t } = useTranslation(['backup', 'skips', 'errors']);
  const styles = useStyles();
  const { assetId, path } = problem;
  const name = problem.name || t('hiddenFile');
  const skipped = problem.state === 'skipped';
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.words}>
        <Text numberOfLines={2}>{name}</Text>
        <Text variant="footnote" tone="bad">
          {skipped
            ? t(`skips:${problem.reason}`)
            : t('skipped.failed', { error: t(`errors:${problem.error}`) })}
        </Text>
        {path !== problem.name && (
          <Text variant="caption" tone="faint" numberOfLines={1} ellipsizeMode="head">
            {path}
          </Text>
        )}
      </View>
      <IconButton
        icon="refresh"
        label={t('skipped.retry', { name })}
        onPress={() => retry([assetId])}
      />
      {(skipped || problem.error === 'pick_again') && (
        <IconButton
          kind="bare"
          icon="close"
          label={t('skipped.dismiss', { name })}
          onPress={() => void getClient().backup.dismiss([assetId]).catch(toastError)}
        />
      )}
    </View>
  );
}

export default function SkippedBackupsScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const styles = useStyles();
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery({
    queryKey: ['backup', 'problems', limit],
    queryFn: () => getClient().backup.problems({ offset: 0, limit }),
    placeholderData: keepPreviousData,
  });
  const problems = query.data;

  return (
    <Screen
      title={t('skipped.title')}
      scroll={false}
      footer={
        !!problems?.length && <Button label={t('skipped.retryAll')} onPress={() => retry()} />
      }
    >
      {!problems && <Unread query={query} />}
      {problems?.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('skipped.none')}
          message={t('skipped.noneMessage')}
        />
      )}
      {!!problems?.length && (
        <>
          <Text variant="callout" tone="secondary" style={styles.intro}>
            {t('skipped.intro')}
          </Text>
          <FlatList
            role="list"
            data={problems}
            keyExtractor={(problem) => problem.assetId}
            renderItem={({ item }) => <ProblemRow problem={item} />}
            onEndReached={() => problems.length === limit && setLimit(limit + PAGE)}
          />
        </>
      )}
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  intro: { paddingHorizontal: space.lg, paddingBottom: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1, gap: 1 },
}));
