import type { EntryStep, SecondFactorPrompt } from '@keepsake/core';
import { useState } from 'react';
import { placeError } from './form-errors';
import { useForm, type Form } from './use-form';

export interface Entry {
  form: Form;
  /** Set while the second factor is being asked for. */
  prompt: SecondFactorPrompt | null;
  /** Returns to the form, with the reason if there is one. */
  restart(reason?: unknown): void;
}

/** A form that gives a first factor, which may be followed by a prompt for the second. */
export function useEntry(
  begin: () => Promise<EntryStep>,
  onDone?: () => Promise<void> | void,
): Entry {
  const [prompt, setPrompt] = useState<SecondFactorPrompt | null>(null);
  const [reason, setReason] = useState<unknown>(null);
  const form = useForm(async () => {
    setReason(null);
    const step = await begin();
    if (step.name === 'second_factor') setPrompt(step);
    else await onDone?.();
  });
  return {
    form: reason ? { ...form, errors: placeError(reason) } : form,
    prompt,
    restart(why) {
      setReason(why);
      setPrompt(null);
    },
  };
}
