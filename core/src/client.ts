import type { AccountApi } from './account/api.ts';
import type { AlbumsApi } from './albums/api.ts';
import type { BackupApi } from './backup/api.ts';
import type { CommentsApi } from './comments/api.ts';
import type { ClientEvent } from './events.ts';
import type { ExportApi } from './export/api.ts';
import type { LibraryApi } from './library/api.ts';
import type { LinksApi } from './links/api.ts';
import type { LockApi } from './lock/api.ts';
import type { MemoriesApi } from './memories/api.ts';
import type { PeopleApi } from './people/api.ts';
import type { BillingService, FamilyApi } from './plans/api.ts';
import type { MediaApi } from './previews/api.ts';
import type { SearchApi } from './search/api.ts';
import type { SharingApi } from './sharing/api.ts';
import type { VerifyApi } from './verify/api.ts';

/** The calls that need a signed-in account. Without one they throw `signed_out`. */
export interface SignedInClient {
  library: LibraryApi;
  albums: AlbumsApi;
  backup: BackupApi;
  media: MediaApi;
  exports: ExportApi;
  verify: VerifyApi;
  people: PeopleApi;
  search: SearchApi;
  links: LinksApi;
  comments: CommentsApi;
  sharing: SharingApi;
  lock: LockApi;
  memories: MemoriesApi;
  billing: BillingService;
  family: FamilyApi;
}

/**
 * All that a user interface knows of the engine. Every call is async and takes and gives plain data,
 * so that it works the same across a thread or a socket. A failure is a `KeepsakeError`.
 */
export interface Client extends SignedInClient {
  account: AccountApi;
}

export interface Engine {
  client: Client;
  /** Returns a function that stops the calls. */
  subscribe(listener: (event: ClientEvent) => void): () => void;
  /** Stops all work. What is unfinished resumes at the next start. */
  close(): Promise<void>;
}

export interface EngineOptions {
  /** Syncs and backs up the chosen folders by itself, as an app does and a command does not. */
  automatic: boolean;
}
