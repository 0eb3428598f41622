import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../TextField';

export function PinField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField secret inputMode="numeric" autoComplete="off" {...props} />;
}
