import path from 'node:path/posix';
import { decodeXML } from 'entities';
import { strFromU8, unzipSync } from 'fflate';

type Attributes = Partial<Record<string, string>>;

/** The XML of one sheet, and the targets of its relationships by id. */
export interface SheetPart {
  name: string;
  xml: string;
  relationshipTargets: Map<string, string>;
}

const WORKBOOK_PATH = '/xl/workbook.xml';
const ATTRIBUTE_PATTERN = /(\w+)=(["'])(.*?)\2/gs;

/** Sums the sizes in the archive's directory, without decompressing an entry. */
export function getUncompressedSize(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: entry => {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

/**
 * Returns the attributes of each `tagName` element, without namespace prefixes. A second pass with
 * an XML parser would double the time to read a large sheet.
 */
export function listElements(xml: string, tagName: string): Attributes[] {
  const tags = xml.match(new RegExp(String.raw`<(?:\w+:)?${tagName}\s[^<]*`, 'g')) ?? [];
  return tags.map(tag =>
    Object.fromEntries(
      Array.from(tag.matchAll(ATTRIBUTE_PATTERN), ([, name, , value = '']) => [
        name,
        decodeXML(value),
      ]),
    ),
  );
}

/** Returns '' when the archive has no entry at the absolute `partPath`. */
function readPart(bytes: Uint8Array, partPath: string): string {
  const [part] = Object.values(unzipSync(bytes, { filter: ({ name }) => `/${name}` === partPath }));
  return part ? strFromU8(part) : '';
}

function readRelationshipTargets(bytes: Uint8Array, partPath: string): Map<string, string> {
  const xml = readPart(bytes, `${path.dirname(partPath)}/_rels/${path.basename(partPath)}.rels`);
  return new Map(listElements(xml, 'Relationship').map(({ Id = '', Target = '' }) => [Id, Target]));
}

export function readSheetParts(bytes: Uint8Array): SheetPart[] {
  const sheetTargets = readRelationshipTargets(bytes, WORKBOOK_PATH);
  return listElements(readPart(bytes, WORKBOOK_PATH), 'sheet').map(({ name = '', id = '' }) => {
    const sheetPath = path.resolve(path.dirname(WORKBOOK_PATH), sheetTargets.get(id) ?? '');
    return {
      name,
      xml: readPart(bytes, sheetPath),
      relationshipTargets: readRelationshipTargets(bytes, sheetPath),
    };
  });
}
