import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { resetFakes } from './native-modules';

// Every file in fakes/ is loaded before any test, so a new fake needs no other edit.
for (const file of readdirSync(join(__dirname, 'fakes'))) require(`./fakes/${file}`);
resetFakes();

// react-native-libsodium announces its own start.
const { log, error } = console;
console.log = (...values) => values[0] === 'calling Libsodium.install' || log(...values);
// The real engine and server update the screens when they are ready, not inside a test's `act`.
console.error = (...values) => /not wrapped in act/.test(String(values[0])) || error(...values);
