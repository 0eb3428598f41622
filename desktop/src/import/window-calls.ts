import { KeepsakeError, codeOf, type Engine } from '@keepsake/core';
import type { ImportCalls, ImportState } from '@keepsake/core/desktop-import';
import { surveyImport, type Survey } from './importer.ts';
import type { ImportSource } from './source.ts';

/** Holds the desktop app's import between its window's calls. */
export function importCalls(engine: Engine, source: ImportSource): ImportCalls {
  const { client } = engine;
  let state: ImportState = { name: 'idle' };
  let survey: Survey | null = null;
  let stop = new AbortController();
  let working: Promise<void> = Promise.resolve();

  async function release(): Promise<void> {
    const closing = survey?.close();
    survey = null;
    await closing;
  }

  function work(during: ImportState, task: () => Promise<ImportState>): void {
    state = during;
    working = task().then(
      (after) => void (state = after),
      (error: unknown) => void (state = { name: 'failed', error: codeOf(error) }),
    );
  }

  async function endImport(): Promise<void> {
    stop.abort();
    await working;
    await release();
    state = { name: 'idle' };
  }

  // One account's import must not be shown to the next, or be sent to it.
  engine.subscribe(({ topic }) => {
    if (topic !== 'session') return;
    client.account
      .session()
      .then(({ name }) => (name === 'signed_out' ? endImport() : undefined))
      .catch(() => undefined);
  });

  /** These calls do not go through the engine, so they ask it whether it is locked or signed out. */
  async function admit(): Promise<void> {
    await client.exports.handovers();
  }

  return {
    importState: () => admit().then(() => state),
    async surveyImport(paths) {
      await admit();
      await endImport();
      stop = new AbortController();
      work({ name: 'reading' }, async () => {
        survey = await surveyImport({ client, source, signal: stop.signal }, paths);
        if (!survey) throw new KeepsakeError('conflict');
        return { name: 'ready', summary: survey.summary };
      });
    },
    async startImport({ skipCopies }) {
      await admit();
      if (state.name !== 'ready' || !survey) return;
      const running = survey.run({ skipCopies, cancelsQueue: true }).finally(release);
      work({ ...state, name: 'importing' }, async () => ({ name: 'done', report: await running }));
    },
    endImport,
  };
}
