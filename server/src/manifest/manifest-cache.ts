import type { Logger } from 'pino';
import {
  readCatalogVersion,
  readLiveCatalog,
  type LiveCatalog,
} from '../catalog/catalog-queries.js';
import type { Database } from '../database/database.js';
import { getUrlExpiry } from '../media/media-url.js';
import { encodeManifest, type EncodedManifest } from './encode-manifest.js';

export interface ManifestDependencies {
  database: Database;
  logger: Logger;
  mediaSigningSecret: string;
  getTime: () => number;
}

interface CacheEntry {
  catalog: LiveCatalog;
  urlExpiry: number;
  manifest: EncodedManifest;
  validatedAt: number;
}

const REVALIDATION_INTERVAL_MS = 1_000;

/**
 * Holds the encoded manifest, and compares its catalog version with the
 * database's at most once a second. It keeps serving during a database outage.
 */
export class ManifestCache {
  private entry?: CacheEntry;
  private pendingRevalidation?: Promise<EncodedManifest>;

  constructor(private readonly dependencies: ManifestDependencies) {}

  async getManifest(): Promise<EncodedManifest> {
    if (this.entry && this.isFresh(this.entry)) {
      return this.entry.manifest;
    }
    this.pendingRevalidation ??= this.revalidate().finally(() => {
      this.pendingRevalidation = undefined;
    });
    return this.pendingRevalidation;
  }

  private isFresh(entry: CacheEntry): boolean {
    // The age is negative after the system clock is set back.
    const ageMs = this.dependencies.getTime() - entry.validatedAt;
    return ageMs >= 0 && ageMs < REVALIDATION_INTERVAL_MS;
  }

  private async revalidate(): Promise<EncodedManifest> {
    const { mediaSigningSecret, getTime } = this.dependencies;
    const catalog = await this.loadCatalog();
    const urlExpiry = getUrlExpiry(getTime());
    const manifest =
      this.entry?.catalog === catalog && this.entry.urlExpiry === urlExpiry
        ? this.entry.manifest
        : await encodeManifest(catalog, mediaSigningSecret, urlExpiry);
    this.entry = { catalog, urlExpiry, manifest, validatedAt: getTime() };
    return manifest;
  }

  private async loadCatalog(): Promise<LiveCatalog> {
    const { database, logger } = this.dependencies;
    const cachedCatalog = this.entry?.catalog;
    if (!cachedCatalog) {
      return readLiveCatalog(database);
    }
    try {
      const version = await readCatalogVersion(database);
      return version === cachedCatalog.version
        ? cachedCatalog
        : await readLiveCatalog(database);
    } catch (error) {
      logger.warn(
        { err: error },
        'Catalog check failed; serving the cached catalog',
      );
      return cachedCatalog;
    }
  }
}
