/** A phone's autofill needs no element around the fields. */
export { Fragment as Form } from 'react';
