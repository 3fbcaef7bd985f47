/** What the dev page and the Node process behind it say to each other. */
import type { Computer } from './computer/computer';

export type Services = Computer['services'];

export interface Call {
  id: number;
  service: keyof Services;
  method: string;
  args: unknown[];
}

export type Message = { id: number; result?: unknown; error?: string } | { event: string; payload: unknown };

/** What a phone's owner can do to the phone. */
export interface Conditions {
  isAirplaneMode: boolean;
  isUnplugged: boolean;
  isSlow: boolean;
}

/** MessagePack would turn `undefined` into null. */
export const ENCODING = { ignoreUndefined: true };
