import { XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';
import { Problem } from '../../problem';
import type { Architecture } from '../boot/efiLoaders';
import type { ByteSource } from '../byteSource';
import { utf16le } from '../fields';
import { requireWithinLimit } from '../limit';
import { readWimHeader } from './wimHeader';

/** Windows' PROCESSOR_ARCHITECTURE numbers. */
const ARCHITECTURES = new Map<string | undefined, Architecture>([
  ['0', 'x86'],
  ['5', 'arm'],
  ['9', 'x64'],
  ['12', 'arm64'],
]);

/** Tools differ in what they write, so an element that is missing or oddly shaped is simply not known. */
const maybe = <Schema extends v.GenericSchema>(schema: Schema) => v.fallback(v.optional(schema), undefined);
const text = maybe(v.string());
const ImageElement = v.object({
  NAME: text,
  DISPLAYNAME: text,
  WINDOWS: maybe(
    v.object({
      ARCH: text,
      VERSION: maybe(v.object({ BUILD: text, SPBUILD: text })),
      LANGUAGES: maybe(v.object({ LANGUAGE: v.array(v.string()) })),
    }),
  ),
});
const WimXml = v.object({ WIM: v.object({ IMAGE: v.array(ImageElement) }) });

export interface Edition {
  name?: string;
  build?: string;
  architecture?: Architecture;
  languages: string[];
}

function parseImageElements(xml: string) {
  const parser = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'IMAGE' || tag === 'LANGUAGE' });
  try {
    return v.parse(WimXml, parser.parse(xml)).WIM.IMAGE;
  } catch (cause) {
    throw new Problem('wim-malformed', {}, { cause });
  }
}

export async function readEditions(wim: ByteSource): Promise<Edition[]> {
  const { xml } = await readWimHeader(wim);
  requireWithinLimit('wimXmlBytes', xml.length);
  return parseImageElements(utf16le(await wim.read(xml.offset, xml.length))).map(({ NAME, DISPLAYNAME, WINDOWS }) => ({
    name: [DISPLAYNAME, NAME].find(Boolean),
    build: WINDOWS?.VERSION && [WINDOWS.VERSION.BUILD, WINDOWS.VERSION.SPBUILD].filter(Boolean).join('.'),
    architecture: ARCHITECTURES.get(WINDOWS?.ARCH),
    languages: WINDOWS?.LANGUAGES?.LANGUAGE ?? [],
  }));
}
