import { listModels, readModel } from '@keepsake/protocol/models';
import type { Row } from '../../account/testing/route-table.ts';

/** Models belong to no account. */
export const MODEL_ROWS: Row[] = [
  { route: listModels, input: () => ({}), stranger: { names: [] } },
  {
    route: readModel,
    input: () => ({ name: 'blazeface.tflite', offset: 0 }),
    stranger: 'not_found',
  },
];
