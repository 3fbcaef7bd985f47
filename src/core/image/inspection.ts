import { FAT32_MAX_FILE_BYTES } from '../fat32';
import type { ProblemCode, Reason } from '../problem';
import { possibleOriginalNames } from '../text';
import type { ImageFacts } from './imageFacts';

export const EXTRACT_PROFILES = ['windows', 'kali', 'none'] as const;
export type ExtractProfile = (typeof EXTRACT_PROFILES)[number];

/** The one Kali image whose files the app will copy. */
export interface SpecifiedKali {
  imageName: string;
  sha256?: string;
  sizeBytes?: number;
}

/** An image's facts, and what the app can do with it. */
export interface Inspection extends ImageFacts {
  hasEfiBoot: boolean;
  largeWim: boolean;
  supported: boolean;
  reasons: ProblemCode[];
  extractProfile: ExtractProfile;
}

interface Identity {
  fileName: string;
  sha256?: string;
}

const LABEL_LENGTH = 32;

function isSpecifiedKali(facts: ImageFacts, { fileName, sha256 }: Identity, kali: SpecifiedKali): boolean {
  if (!facts.copiedEfiLoaders.includes('x64')) return false;
  if (sha256 !== undefined && sha256 === kali.sha256) return true;

  const name = kali.imageName.toLowerCase();
  const isNamedSo =
    possibleOriginalNames(fileName.toLowerCase()).includes(name) ||
    [name, name.slice(0, LABEL_LENGTH)].includes(facts.volumeLabel?.toLowerCase() ?? '');
  // A name is only a claim: an image whose own release line gives another version is another image.
  const version = /\b\d{4}\.\d+[a-z]?\b/.exec(facts.release ?? '')?.[0];
  return isNamedSo && (version === undefined || name.includes(`-${version}-`));
}

function findObstacle(facts: ImageFacts, identity: Identity, kali: SpecifiedKali): Reason | undefined {
  if (facts.obstacle) return facts.obstacle;
  if (facts.osFamily === 'other') return { code: 'other-system' };
  if (facts.osFamily === 'kali' && !isSpecifiedKali(facts, identity, kali)) return { code: 'other-kali-image' };
  return undefined;
}

export function toInspection(facts: ImageFacts, identity: Identity, kali: SpecifiedKali): Inspection {
  const obstacle = findObstacle(facts, identity, kali);
  const largeWim = facts.largestFileBytes > FAT32_MAX_FILE_BYTES;
  const reasons = obstacle ? [obstacle.code] : [];
  if (largeWim) {
    const isInstallImage = (facts.windows?.largestInstallImageBytes ?? 0) > FAT32_MAX_FILE_BYTES;
    reasons.push(isInstallImage ? 'large-wim' : 'file-too-large');
  }
  return {
    ...facts,
    obstacle,
    hasEfiBoot: facts.efiLoaders.length > 0,
    largeWim,
    supported: !obstacle,
    reasons,
    extractProfile: obstacle || facts.osFamily === 'other' ? 'none' : facts.osFamily,
  };
}
