import type { ReactElement, ReactNode } from 'react';

/** Password managers pair a password with the address in the same form. It takes no room itself. */
export function Form({ children }: { children?: ReactNode }): ReactElement {
  return (
    <form noValidate style={{ display: 'contents' }} onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
