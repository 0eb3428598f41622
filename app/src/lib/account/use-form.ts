import { placeError, waitOf, type PlacedError } from './form-errors';
import { useCountdown } from './use-countdown';
import { useSubmit, type Submission } from './use-submit';

export interface Form<Input = void> extends Submission<Input> {
  errors: PlacedError;
  /** Above zero while the server refuses further attempts. */
  waitSeconds: number;
}

interface Options {
  waitSeconds?: number;
  onError?(error: unknown): void;
}

/** A form's submission, with each refusal placed and any wait counted down. */
export function useForm<Input = void>(
  work: (input: Input) => Promise<unknown>,
  options: Options = {},
): Form<Input> {
  const [waitSeconds, startWait] = useCountdown(options.waitSeconds);
  const submission = useSubmit(work, (error) => {
    startWait(waitOf(error));
    options.onError?.(error);
  });
  return { ...submission, errors: placeError(submission.error), waitSeconds };
}
