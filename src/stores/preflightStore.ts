import { blockersOfPlan, planExtraction } from '../core/extraction/plan';
import { checkDestination, type DestinationCheck, type Extraction } from '../core/extraction/preflight';
import { blockersOfVerdict } from '../core/fingerprint/verdict';
import { valueOf } from '../core/io/failures';
import { isUnchanged, sourceOfImage } from '../core/io/imageFile';
import { isProblem, Problem, type Reason, reasonOf } from '../core/problem';
import { bestEffort, type Context } from './context';
import type { ImageStore } from './imageStore';
import { assign, makeStore } from './observable';

type Choices = Pick<PreflightStore, 'isDrivePrepared' | 'splitWim' | 'isFat32Confirmed'>;

export async function releaseFolder({ saved, io }: Context): Promise<void> {
  const folder = saved.get('folder');
  if (!folder) return;
  await io.release(folder);
  if (saved.get('folder') === folder) saved.note('folder', undefined);
}

/** One image's way to Start: its plan, the user's choices, and the checks on the destination. */
export class PreflightStore {
  planned?: Pick<Extraction, 'image' | 'plan'> = undefined;
  planProblem?: Reason = undefined;
  check?: DestinationCheck = undefined;
  folderProblem?: Reason = undefined;
  isChecking = false;
  isDrivePrepared = false;
  splitWim = false;
  isFat32Confirmed = false;

  constructor(
    private readonly context: Context,
    readonly image: ImageStore,
  ) {
    makeStore(this);
  }

  get imageBlockers(): Reason[] {
    const ofPlan = this.planned ? blockersOfPlan(this.planned.plan, this) : [];
    return [...blockersOfVerdict(this.image.fingerprint.verdict), ...(this.planProblem ? [this.planProblem] : ofPlan)];
  }

  get extraction(): Extraction | undefined {
    const folder = this.context.saved.get('folder');
    return this.planned && folder && { io: this.context.io, ...this.planned, folder };
  }

  get canStart(): boolean {
    const { check } = this;
    if (!check || this.isChecking || !this.isDrivePrepared) return false;
    return (
      this.imageBlockers.length + check.blockers.length === 0 && (this.isFat32Confirmed || !check.needsConfirmation)
    );
  }

  choose(choices: Partial<Choices>): void {
    Object.assign(this, choices);
  }

  /** Runs every check again: on the image, and on the destination if one is chosen. */
  recheck(): Promise<void> {
    return this.checking(async () => {
      await this.plan();
      if (this.check ?? this.folderProblem) await this.checkFolder();
    });
  }

  chooseFolder(): Promise<void> {
    const { device, io, saved } = this.context;
    return this.checking(async () => {
      const picked = await device.pickFolder();
      if (!picked) return;
      assign<PreflightStore>(this, { check: undefined, isFat32Confirmed: false });
      await bestEffort(releaseFolder(this.context));
      saved.note('folder', valueOf(await io.keep(picked)));
      await this.checkFolder();
    });
  }

  private async checking(work: () => Promise<void>): Promise<void> {
    if (this.isChecking) return;
    this.isChecking = true;
    try {
      await work();
    } catch (error) {
      assign<PreflightStore>(this, { check: undefined, folderProblem: reasonOf(error) });
    } finally {
      assign<PreflightStore>(this, { isChecking: false });
    }
  }

  private async plan(): Promise<void> {
    try {
      const image = await this.image.refresh();
      // What the user agreed to was another file's plan.
      if (this.planned && !isUnchanged(this.planned.image, image)) throw new Problem('image-changed');
      const obstacle = this.image.inspection?.obstacle;
      if (obstacle) throw Problem.from(obstacle);
      const plan = this.planned?.plan ?? (await planExtraction(sourceOfImage(this.context.io, image)));
      assign<PreflightStore>(this, { planned: { image, plan }, planProblem: undefined });
    } catch (error) {
      assign<PreflightStore>(this, { planned: undefined, check: undefined, planProblem: reasonOf(error) });
      if (isProblem(error, 'image-changed')) this.choose({ splitWim: false });
    }
  }

  private async checkFolder(): Promise<void> {
    const check =
      this.extraction && (await checkDestination(this.extraction, this.context.saved.get('journals') ?? []));
    // A partial copy of this plan shows that the user has already agreed to its split.
    assign<PreflightStore>(this, {
      check,
      folderProblem: undefined,
      splitWim: this.splitWim || check?.hasPartialCopy === true,
    });
  }
}
