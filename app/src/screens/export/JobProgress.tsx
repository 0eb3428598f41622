import type { ExportJob } from '@keepsake/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, ProgressBar, Text } from '../../components';
import { space, themed } from '../../theme';
import { cancelJob } from './jobs';
import { progressWords } from './words';

export function JobProgress({ job }: { job: ExportJob }): ReactElement {
  const { t } = useTranslation('export');
  const styles = useStyles();
  const { doneBytes, totalBytes } = job.progress;
  const { title, detail } = progressWords(job.progress);
  return (
    <View style={styles.row}>
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="callout" bold>
            {title}
          </Text>
          <Text variant="footnote" tone="faint" mono>
            {detail}
          </Text>
        </View>
        <ProgressBar value={doneBytes / totalBytes} label={t('progress.label')} height={4} />
      </View>
      <IconButton
        icon="close"
        kind="bare"
        label={t('actions.cancel')}
        onPress={() => cancelJob(job)}
      />
    </View>
  );
}

const useStyles = themed(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  body: { flex: 1, gap: space.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
}));
