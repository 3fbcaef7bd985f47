import { valueOf } from '../io/failures';
import type { ImageFile } from '../io/imageFile';
import type { FolderFacts, ImageIo, Place } from '../ports/imageIo';
import type { Reason } from '../problem';
import { type Journal, MARK, signatureOfPlan } from './journal';
import type { Plan } from './plan';
import { type Survey, surveyDestination } from './survey';
import { type DestinationFs, fileSystemOf, neededBytesFor, withoutBlankSizes } from './volume';

/** One image, its plan, and where it is to go. */
export interface Extraction {
  io: ImageIo;
  image: ImageFile;
  plan: Plan;
  folder: Place;
}

export interface DestinationCheck {
  facts: FolderFacts;
  destinationFs: DestinationFs;
  /** False for a folder on the device's own storage, to which the FAT32 rule does not apply. */
  mayBeDrive: boolean;
  needsConfirmation: boolean;
  neededBytes: number;
  blockers: Reason[];
  /** The earlier journal of this plan and folder, or a blank one. */
  journal: Journal;
  present: Survey;
  hasPartialCopy: boolean;
}

export async function checkDestination(
  { io, image, plan, folder }: Extraction,
  journals: readonly Journal[],
): Promise<DestinationCheck> {
  const facts = withoutBlankSizes(valueOf(await io.folderFacts(folder)));
  const key = { destination: facts.identity, plan: await signatureOfPlan(plan, image.sizeBytes) };
  const earlier = journals.find(
    (journal) =>
      journal.destination === key.destination &&
      journal.plan === key.plan &&
      journal.marks.length === plan.files.length,
  );
  const present = await surveyDestination(io, folder, plan, earlier);
  const neededBytes = await neededBytesFor(plan, present, facts.clusterBytes);
  const destinationFs = fileSystemOf(facts);
  const mayBeDrive = facts.isRemovable !== false;

  const blockers: Reason[] = [];
  if (mayBeDrive && destinationFs === 'other')
    blockers.push({ code: 'destination-not-fat32', subject: facts.fileSystem });
  if (mayBeDrive && facts.isVolumeRoot === false) blockers.push({ code: 'destination-not-root' });
  if (facts.isReadOnly) blockers.push({ code: 'destination-read-only' });
  if (present.foreignPath !== undefined) blockers.push({ code: 'destination-not-empty', path: present.foreignPath });
  if (facts.freeBytes !== undefined && facts.freeBytes < neededBytes) {
    blockers.push({ code: 'destination-too-small', expectedBytes: neededBytes, actualBytes: facts.freeBytes });
  }

  const ownEntries = present.finished.length + present.unfinished.length + present.folders.length;
  return {
    facts,
    destinationFs,
    mayBeDrive,
    needsConfirmation: mayBeDrive && destinationFs === 'unknown',
    neededBytes,
    blockers,
    journal: earlier ?? { ...key, marks: MARK.untouched.repeat(plan.files.length) },
    present,
    hasPartialCopy: present.foreignPath === undefined && ownEntries > 0,
  };
}
