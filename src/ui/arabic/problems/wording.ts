import type { ProblemCode, ProblemDetails } from '../../../core/problem';

/** What happened, then its cause and the next step. */
type Wording = readonly [title: string, body: string];

export type Wordings = Partial<Record<ProblemCode, (details: ProblemDetails) => Wording>>;
