export * from './codes.ts';
export * from './errors.ts';
export * from './locks.ts';
export * from './log-in.ts';
export * from './security.ts';
export * from './sign-up.ts';
export * from './two-factor.ts';
export * from './webauthn.ts';
