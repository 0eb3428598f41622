import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components';
import { space, themed } from '../../theme';
import { JobProgress } from './JobProgress';
import { ResultLine } from './JobResult';
import { isWorthShowing, useExportJobs } from './jobs';

/** The newest export that is under way, or else the newest result that the user has yet to see. */
export function ExportBanner(): ReactElement | null {
  const { t } = useTranslation('export');
  const styles = useStyles();
  const navigation = useNavigation();
  const jobs = useExportJobs().filter((job) => !job.automatic && isWorthShowing(job));
  const job = jobs.filter(({ report }) => !report).at(-1) ?? jobs.at(-1);
  if (!job) return null;
  return (
    <View style={styles.banner}>
      {job.report ? (
        <ResultLine job={job} report={job.report}>
          {!job.report.complete && (
            <Button
              kind="link"
              label={t('actions.details')}
              onPress={() => navigation.navigate('Export')}
            />
          )}
        </ResultLine>
      ) : (
        <JobProgress job={job} />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  banner: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
