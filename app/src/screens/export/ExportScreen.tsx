import type { ExportDestination } from '@keepsake/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorBox,
  Screen,
  SettingsGroup,
  SettingsRow,
  SwitchRow,
  Text,
  toastError,
} from '../../components';
import {
  canKeepUpToDate,
  canPickExportFolder,
  pickExportFolder,
} from '../../platform/export-folder';
import { getClient } from '../../state/engine';
import { JobProgress } from './JobProgress';
import { JobResult } from './JobResult';
import { dismissJob, isWorthShowing, useExportJobs } from './jobs';
import { MirrorSwitch } from './MirrorSwitch';
import { useHandovers } from './use-item-export';

async function countItems(): Promise<{ all: number; hidden: number }> {
  const { library } = getClient();
  const [{ items }, days] = await Promise.all([
    library.summary(),
    library.days({ name: 'hidden' }),
  ]);
  return { all: items, hidden: days.reduce((sum, { count }) => sum + count, 0) };
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('export');
  const [hidden, setHidden] = useState(false);
  const counts = useQuery({ queryKey: ['library', 'export-counts'], queryFn: countItems });
  const canDownload = useHandovers()?.includes('download');
  const jobs = useExportJobs().filter(isWorthShowing).reverse();
  const isEmpty = counts.data?.all === 0;
  const isRunning = jobs.some((job) => job.what === 'everything' && !job.automatic && !job.report);

  async function start(to: ExportDestination): Promise<void> {
    jobs.filter(({ report, automatic }) => report && !automatic).forEach(dismissJob);
    await getClient().exports.run({ what: { kind: 'everything' }, to, hidden });
  }

  async function startInFolder(): Promise<void> {
    const folder = await pickExportFolder();
    if (folder) await start({ kind: 'folder', ...folder });
  }

  const footer = (
    <>
      {canPickExportFolder && (
        <Button
          icon="folder-outline"
          label={t('toFolder')}
          disabled={isEmpty || isRunning}
          onPress={() => void startInFolder().catch(toastError)}
        />
      )}
      {canDownload && (
        <Button
          kind={canPickExportFolder ? 'secondary' : 'primary'}
          icon="download-outline"
          label={t('asZip')}
          disabled={isEmpty || isRunning}
          onPress={() => void start({ kind: 'download' }).catch(toastError)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} grouped footer={footer}>
      <Text tone="secondary">{t(isEmpty ? 'empty' : 'intro')}</Text>
      <ErrorBox error={counts.error} />
      {jobs.map((job) =>
        job.report ? (
          <JobResult key={job.id} job={job} report={job.report} />
        ) : (
          <SettingsGroup key={job.id} padded note={canKeepUpToDate ? undefined : t('keepOpen')}>
            <JobProgress job={job} />
          </SettingsGroup>
        ),
      )}
      {counts.data && (
        <SettingsGroup note={`${t('layout')} ${canPickExportFolder ? t('toFolderHint') : ''}`}>
          <SettingsRow
            icon="images-outline"
            title={t('library')}
            value={t('items', { count: counts.data.all - (hidden ? 0 : counts.data.hidden) })}
          />
          {counts.data.hidden > 0 && (
            <SwitchRow
              icon="eye-off-outline"
              title={t('includeHidden')}
              description={t('includeHiddenHint')}
              value={hidden}
              disabled={isRunning}
              onChange={setHidden}
            />
          )}
        </SettingsGroup>
      )}
      {canKeepUpToDate && <MirrorSwitch hidden={hidden} />}
    </Screen>
  );
}
