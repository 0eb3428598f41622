// Fetches Node 24 at install where it will be needed, so that the first command works offline.
import { findNode } from './toolchain.mjs';

try {
  findNode();
} catch (error) {
  console.error(`${error.message}\nThe first \`keepsake\` command will try again.`);
}
