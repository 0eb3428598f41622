import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';

export function webBuild(): string {
  const folder =
    process.env.KEEPSAKE_WEB_DIR ?? path.resolve(import.meta.dirname, '../../app/dist/web');
  if (!existsSync(path.join(folder, 'index.html'))) {
    throw new Error(`There is no web app in ${folder}. Run "npm run build" first.`);
  }
  return realpathSync(folder);
}
