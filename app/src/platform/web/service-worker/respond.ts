import { releaseProxy, wrap, type Remote } from 'comlink';
import { CALL_ENGINE, type ResponseCalls } from './messages';

const ANSWER_WITHIN_MS = 20_000;

export interface Page {
  postMessage(message: unknown, ports: Transferable[]): void;
}

function bodyFrom(engine: Remote<ResponseCalls>): ReadableStream<Uint8Array> {
  const release = () => engine[releaseProxy]();
  return new ReadableStream({
    async pull(controller) {
      const piece = await engine.next();
      if (piece) return controller.enqueue(piece);
      controller.close();
      release();
    },
    cancel: () => engine.cancel().finally(release),
  });
}

/**
 * Asks whichever page has the engine for a served file. The service worker remembers nothing of
 * them, so the browser may stop it between requests.
 */
export async function respond(request: Request, pages: readonly Page[]): Promise<Response> {
  const answers = pages.map(async (page) => {
    const { port1, port2 } = new MessageChannel();
    page.postMessage(CALL_ENGINE, [port2]);
    const engine = wrap<ResponseCalls>(port1);
    const head = await engine.start(new URL(request.url).pathname, request.headers.get('range'));
    return new Response(bodyFrom(engine), head);
  });
  const nobody = new Promise<Response>((resolve) =>
    setTimeout(() => resolve(new Response(null, { status: 404 })), ANSWER_WITHIN_MS),
  );
  return Promise.race([...answers, nobody]);
}
