export const KIB = 1024;
export const MIB = 1024 * KIB;
export const GIB = 1024 * MIB;

/** Set well above real images. docs/limits-and-privacy.md lists them. */
export const IMAGE_LIMITS = {
  entries: 200_000,
  depth: 64,
  pathLength: 1024,
  totalPathLength: 24_000_000,
  directoryBytes: 32 * MIB,
  /** Directory records, Rock Ridge fields and extents together. */
  records: 3_000_000,
  extents: 400_000,
  /** All that is read to list an image. */
  structureBytes: GIB,
  continuationAreas: 32,
  linkHops: 40,
  wimBlobs: 500_000,
  wimXmlBytes: 2 * MIB,
} as const;

export const TEXT_LIMITS = { pastedLength: 256 * KIB, linkLength: 2048 } as const;

export const NETWORK_LIMITS = { redirects: 10, listBytes: TEXT_LIMITS.pastedLength, keyBytes: MIB } as const;
