import { toastError } from '../../components';
import { useSubmit, type Submission } from '../account/use-submit';
import { refreshPlans } from './reads';

/** Runs one change of plan or family at a time. A refusal may mean that the page is out of date too. */
export function useChange(): Submission<() => Promise<unknown>> {
  return useSubmit((change) => change().finally(refreshPlans), toastError);
}
