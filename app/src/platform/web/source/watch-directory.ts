/** Network drives raise no events, so an observed folder is also looked at regularly. */
const LOOK_AGAIN_MS = 60_000;
/** For a browser without an observer, or a folder out of reach. */
const POLL_MS = 15_000;

interface Observer {
  observe(handle: FileSystemDirectoryHandle, options: { recursive: boolean }): Promise<void>;
  disconnect(): void;
}
declare const FileSystemObserver: new (callback: (records: { type: string }[]) => void) => Observer;

/** Calls back whenever the folder may have changed. Returns a function that stops it. */
export function watchDirectory(
  reach: () => Promise<FileSystemDirectoryHandle>,
  onChange: () => void,
): () => void {
  let observer: Observer | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function disconnect(): void {
    observer?.disconnect();
    observer = undefined;
  }

  async function observe(): Promise<void> {
    const handle = await reach();
    if (observer || typeof FileSystemObserver === 'undefined') return;
    observer = new FileSystemObserver((records) => {
      if (records.some(({ type }) => type === 'errored')) disconnect();
      if (!stopped) onChange();
    });
    await observer.observe(handle, { recursive: true });
  }

  async function round(): Promise<void> {
    await observe().catch(disconnect);
    if (stopped) return disconnect();
    timer = setTimeout(() => void round(), observer ? LOOK_AGAIN_MS : POLL_MS);
    // Also covers whatever arrived between the caller's scan and the start of the observer.
    onChange();
  }

  void round();
  return () => {
    stopped = true;
    clearTimeout(timer);
    disconnect();
  };
}
