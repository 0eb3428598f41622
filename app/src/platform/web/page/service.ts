import pTimeout from 'p-timeout';
import { releaseProxy, wrap } from '../rpc';
import { CALL_ENGINE, CALL_SERVICE, type ServiceCalls } from '../service-worker/messages';
import { workerUrl } from '../start-worker';

/** On a first visit the service worker has the whole app to fetch before it starts. */
const START_WITHIN_MS = 30_000;

/** Missing in some private windows. */
const container = navigator.serviceWorker as ServiceWorkerContainer | undefined;
let registered = Promise.resolve(false);

/**
 * Takes the upload worker out of the app's service worker's scope. That one would be handed every
 * upload's body, and hold on to each until a collection that can be gigabytes away.
 */
async function bypassForUploads(container: ServiceWorkerContainer): Promise<void> {
  const scope = workerUrl('upload');
  await container.register(workerUrl('bypass'), { scope });
  for (const other of await container.getRegistrations()) {
    if (other.scope !== scope && other.scope.endsWith('/upload.js')) await other.unregister();
  }
}

/** `onCall` gets the port of each request for a served file. */
export function startService(onCall: (port: MessagePort) => void, onActive: () => void): void {
  if (!container) return;
  container.onmessage = ({ data, ports: [port] }) => {
    if (data === CALL_ENGINE && port) onCall(port);
  };
  bypassForUploads(container).catch(() => undefined);
  registered = container.register('/service-worker.js').then(Boolean, () => false);
  void container.ready.then(serviceInCharge).then(onActive);
}

export async function servicePort(): Promise<MessagePort | null> {
  const active = (await container?.getRegistration().catch(() => undefined))?.active;
  if (!active) return null;
  const { port1, port2 } = new MessageChannel();
  active.postMessage(CALL_SERVICE, [port2]);
  return port1;
}

async function takeCharge(container: ServiceWorkerContainer): Promise<void> {
  await container.ready;
  const changed = new Promise((resolve) => container.addEventListener('controllerchange', resolve));
  const service = wrap<ServiceCalls>((await servicePort())!);
  await service.claim().finally(() => service[releaseProxy]());
  if (!container.controller) await changed;
}

/** Whether this page's requests go through the service worker. It waits for one that is starting. */
export async function serviceInCharge(): Promise<boolean> {
  if (container && !container.controller && (await registered)) {
    await pTimeout(takeCharge(container), { milliseconds: START_WITHIN_MS }).catch(() => undefined);
  }
  return Boolean(container?.controller);
}
