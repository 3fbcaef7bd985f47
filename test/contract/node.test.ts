/** The part of the contract that needs only Node. `npm run test:native` runs all of it on all three implementations. */
import { startNode } from './implementation';
import { readingContract } from './reading';
import { contractSubject } from './subject';
import { resumingContract, transferContract } from './transfer';
import { writingContract } from './writing';

const subject = contractSubject(startNode);
for (const contract of [readingContract, writingContract, transferContract, resumingContract]) contract(subject);
