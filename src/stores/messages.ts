import { type Reason, reasonOf } from '../core/problem';
import { makeStore } from './observable';

export interface Question {
  kind:
    | 'replace-download'
    | 'abandon-download'
    | 'cancel-download'
    | 'clear-download'
    | 'use-mirror'
    | 'start-other-file'
    | 'remove-partial-copy';
  /** The file, folder or host that it is about. */
  subject: string;
}

export type Notice =
  | { kind: 'problem'; reason: Reason }
  | {
      kind:
        | 'download-complete'
        | 'extraction-complete'
        | 'download-cleared'
        | 'copy-removed'
        | 'copy-saved'
        | 'copied'
        | 'clipboard-empty'
        | 'left-screen';
    };

/** What the stores ask and tell the user, as data. The screens give it words. */
export class Messages {
  question?: Question = undefined;
  notice?: Notice = undefined;
  private resolve?: { with: (isYes: boolean) => void } = undefined;

  constructor() {
    makeStore(this);
  }

  ask(question: Question): Promise<boolean> {
    this.answer(false);
    this.question = question;
    return new Promise((resolve) => (this.resolve = { with: resolve }));
  }

  answer(isYes: boolean): void {
    this.resolve?.with(isYes);
    this.resolve = undefined;
    this.question = undefined;
  }

  tell(notice: Notice): void {
    this.notice = notice;
  }

  /** For an action with no place of its own on the screen to show a failure. */
  async reporting<Value>(work: () => Promise<Value>): Promise<Value | undefined> {
    try {
      return await work();
    } catch (error) {
      const reason = reasonOf(error);
      if (reason.code !== 'cancelled') this.tell({ kind: 'problem', reason });
      return undefined;
    }
  }
}
