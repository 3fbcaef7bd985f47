/** Checks a vendor's OpenPGP signature on a checksum list. All cryptography and packet parsing is OpenPGP.js's. */
import type * as OpenPgp from 'openpgp';
import { utf8 } from '../image/fields';

/** A phone has to set up WebCrypto before the library loads, and should pay for neither until it is needed. */
export type LoadOpenPgp = () => Promise<typeof OpenPgp>;

export const UNCHECKED_CAUSES = [
  'none-published',
  'signs-image',
  'signature-unavailable',
  'kind-unsupported',
  'key-unavailable',
  'key-not-pinned',
] as const;

export type UncheckedCause = (typeof UNCHECKED_CAUSES)[number];
type Trust = { result: 'signed' | 'bad'; cause?: undefined } | { result: 'unchecked'; cause: UncheckedCause };

/** `text` is only what the signature covers. */
export type CheckedList = Trust & { text: string };

export interface SignedList {
  list: Uint8Array;
  /** Absent for a clear-signed list. */
  signature?: Uint8Array;
  key?: Uint8Array;
  pinnedFingerprint: string;
}

const CLEAR_SIGNED_START = '-----BEGIN PGP SIGNED MESSAGE-----';
const SIGNATURE_END = '-----END PGP SIGNATURE-----';
const KEY_START = '-----BEGIN PGP PUBLIC KEY BLOCK-----';

const unchecked = (cause: UncheckedCause): Trust => ({ result: 'unchecked', cause });
const orUndefined = <Value>(reading: Promise<Value>) => reading.catch(() => undefined);

/** A vendor's address may serve one key or a ring, armored in one block or several, or binary. */
async function readPublicKeys(pgp: typeof OpenPgp, bytes: Uint8Array): Promise<OpenPgp.Key[]> {
  const blocks = utf8(bytes).split(KEY_START).slice(1);
  const rings =
    blocks.length > 0
      ? blocks.map((block) => pgp.readKeys({ armoredKeys: KEY_START + block }))
      : [pgp.readKeys({ binaryKeys: bytes })];
  return (await Promise.all(rings.map(orUndefined))).flatMap((keys) => keys ?? []);
}

async function readSigned(pgp: typeof OpenPgp, { list, signature }: SignedList) {
  if (!signature) {
    const message = await pgp.readCleartextMessage({ cleartextMessage: utf8(list) });
    return { text: message.getText(), verify: (options: VerifyOptions) => pgp.verify({ message, ...options }) };
  }
  const armoredSignature = utf8(signature);
  const detached = await (armoredSignature.includes(SIGNATURE_END)
    ? pgp.readSignature({ armoredSignature })
    : pgp.readSignature({ binarySignature: signature }));
  const message = await pgp.createMessage({ binary: list });
  return {
    text: utf8(list),
    verify: (options: VerifyOptions) => pgp.verify({ message, signature: detached, format: 'binary', ...options }),
  };
}

type VerifyOptions = Pick<OpenPgp.VerifyOptions, 'verificationKeys' | 'date' | 'config'>;
type Verification = OpenPgp.VerifyMessageResult['signatures'][number];

async function judge(pgp: typeof OpenPgp, key: OpenPgp.Key, verification: Verification): Promise<Trust> {
  const isValid = await orUndefined(verification.verified);
  const packet = (await orUndefined(verification.signature))?.packets[0];
  if (key.getKeys(verification.keyID).length === 0) return unchecked('key-not-pinned');
  if (!packet?.created || !packet.hashAlgorithm || !packet.publicKeyAlgorithm) return unchecked('kind-unsupported');

  const { rejectMessageHashAlgorithms, rejectPublicKeyAlgorithms } = pgp.config;
  if (
    rejectMessageHashAlgorithms.has(packet.hashAlgorithm) ||
    rejectPublicKeyAlgorithms.has(packet.publicKeyAlgorithm)
  ) {
    return unchecked('kind-unsupported');
  }
  const expiry = await key.getExpirationTime();
  return { result: isValid && !(expiry instanceof Date && expiry <= packet.created) ? 'signed' : 'bad' };
}

export async function checkSignature(loadOpenPgp: LoadOpenPgp, signedList: SignedList): Promise<CheckedList> {
  const whole = utf8(signedList.list).trim();
  if (!signedList.signature && whole.includes(CLEAR_SIGNED_START) && whole.includes(SIGNATURE_END)) {
    const endsWithSignature = whole.indexOf(SIGNATURE_END) === whole.length - SIGNATURE_END.length;
    // No vendor puts text around its signed block, so someone else did.
    if (!whole.startsWith(CLEAR_SIGNED_START) || !endsWithSignature) return { result: 'bad', text: '' };
  }

  const pgp = await loadOpenPgp();
  const signed = await orUndefined(readSigned(pgp, signedList));
  if (!signed) return { ...unchecked('signature-unavailable'), text: whole };
  const { text } = signed;
  const keys = signedList.key ? await readPublicKeys(pgp, signedList.key) : [];
  const key = keys.find((each) => each.getFingerprint() === signedList.pinnedFingerprint.toLowerCase());
  if (!key) return { ...unchecked(keys.length === 0 ? 'key-unavailable' : 'key-not-pinned'), text };

  const verified = await orUndefined(
    signed.verify({
      verificationKeys: key.toPublic(),
      // What counts is the key's state when it signed, not the phone's clock.
      date: null,
      // Extending a key's life replaces its self-signature with one that is newer than the lists it signed.
      config: { allowInsecureVerificationWithReformattedKeys: true },
    }),
  );
  const verdicts = await Promise.all((verified?.signatures ?? []).map((each) => judge(pgp, key, each)));
  const first = (result: Trust['result']) => verdicts.find((verdict) => verdict.result === result);
  // A version 3 signature gives no verdict and no error.
  return { ...(first('bad') ?? first('signed') ?? first('unchecked') ?? unchecked('kind-unsupported')), text };
}
