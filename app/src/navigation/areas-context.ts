import { createContext } from 'react';
import type { Area } from './types';

/** Lets a screen show what other areas contribute, without importing them. */
export const AreasContext = createContext<Area[]>([]);
