import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Submission<Input> {
  /** Does nothing while a submission is under way, so that no code is sent twice. */
  submit(input: Input): void;
  busy: boolean;
  error: unknown;
  /** Forgets the error. */
  reset(): void;
}

export function useSubmit<Input = void>(
  work: (input: Input) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Submission<Input> {
  const underWay = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => work(input).finally(() => (underWay.current = false)),
    onError: (error) => onError?.(error),
  });
  return {
    submit(input) {
      if (underWay.current) return;
      underWay.current = true;
      mutation.mutate(input);
    },
    busy: mutation.isPending,
    error: mutation.error,
    reset() {
      if (mutation.isError) mutation.reset();
    },
  };
}
