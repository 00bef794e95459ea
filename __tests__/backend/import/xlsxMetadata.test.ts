import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readListing, writeTemporaryFile, writeXlsx } from './importFiles';

const SHEET_PATH = 'xl/worksheets/sheet2.xml';
const OPTIONS = {
  defaultValues: { operator_type: 'private', format: 'day', ages: '6-12', zip: '55401' },
};

/** Reads `rows` from the second sheet of a workbook, after `editXml` has changed that sheet. */
async function readSheet(rows, editXml = xml => xml, extraEntries = {}) {
  const entries = unzipSync(readFileSync(await writeXlsx({ Notes: [['Call us']], Camps: rows })));
  entries[SHEET_PATH] = strToU8(editXml(strFromU8(entries[SHEET_PATH])));
  return readListing(writeTemporaryFile(zipSync({ ...entries, ...extraEntries }), 'xlsx'), OPTIONS);
}

function readLinkedWebsite(text, target) {
  return readSheet(
    [
      ['Name', 'Website'],
      ['Pond Explorers', text],
    ],
    xml => xml.replace('</sheetData>', '$&<hyperlinks><hyperlink ref="B2" r:id="a"/></hyperlinks>'),
    {
      'xl/worksheets/_rels/sheet2.xml.rels': strToU8(
        `<Relationships><Relationship Id="a" Target="${target}"/></Relationships>`,
      ),
    },
  );
}

function readWithDistantCell(cellXml) {
  return readSheet([['Name'], ['Pond Explorers']], xml =>
    xml.replace('</sheetData>', `<row r="2000">${cellXml}</row>$&`),
  );
}

describe('merged cells', () => {
  it('repeats a merged name in each of its rows', async () => {
    const { camps } = await readSheet([
      ['Name', 'Dates'],
      [{ value: 'Pond Explorers', rowSpan: 2 }, 'June 21-25, 2027'],
      [null, 'July 5-9, 2027'],
    ]);

    expect(camps.map(camp => camp.sessions.length)).toEqual([2]);
  });

  it('repeats merged dates only within their range', async () => {
    const { camps } = await readSheet([
      ['Name', 'Dates'],
      ['Chess', { value: 'June 21-25, 2027', rowSpan: 2 }],
      ['Soccer', null],
      ['Tennis', null],
    ]);

    expect(camps.map(camp => camp.sessions.length)).toEqual([1, 1, 0]);
  });

  it('does not repeat a value in the other columns of its range', async () => {
    const { camps } = await readSheet([
      ['Name', 'Address'],
      [{ value: 'Chess', columnSpan: 2 }, null],
    ]);

    expect(camps[0].fields.address).toBe('');
  });
});

describe('hyperlinks', () => {
  it.each(['Details', 'flyer.pdf', 'https://example.com/?a...'])(
    'reads the target of the label %j',
    async label => {
      const { camps } = await readLinkedWebsite(label, 'https://example.com/?a=1&amp;b=2');

      expect(camps[0].fields.website_url).toBe('https://example.com/?a=1&b=2');
    },
  );

  it('prefers a visible address to the target', async () => {
    const { camps } = await readLinkedWebsite('example.com/new', 'https://example.com/old');

    expect(camps[0].fields.website_url).toBe('https://example.com/new');
  });

  it('reports a label whose target is not a web address', async () => {
    const { warnings } = await readLinkedWebsite('Email us', 'mailto:office@example.com');

    expect(warnings).toMatchObject([{ column: 'Website', value: 'Email us' }]);
  });
});

describe('error values', () => {
  it('rejects a row whose dates are a formula error', async () => {
    const { rejectedRows } = await readSheet(
      [
        ['Name', 'Dates'],
        ['Chess', 1],
      ],
      xml => xml.replace(/<c r="B2".*?<\/c>/, '<c r="B2" t="e"><f>Z9</f><v>#REF!</v></c>'),
    );

    expect(rejectedRows).toEqual([
      { row_number: 2, column: 'Dates', value: '#REF!', reason: 'is a spreadsheet error' },
    ]);
  });
});

describe('a distant cell', () => {
  it('is refused with its address when the values span over 30,000,000 cells', async () => {
    await expect(readWithDistantCell('<c r="XFD2000"><v>1</v></c>')).rejects.toThrow(
      'at most 30,000,000 cells; received A1:A1 in "Notes", A1:XFD2000 in "Camps".',
    );
  });

  it.each(['<c r="XFD2000" s="0"/>', '<c r="XFD2000" s="0"></c>'])(
    'is ignored when it has no value: %s',
    async cellXml => {
      expect((await readWithDistantCell(cellXml)).camps).toHaveLength(1);
    },
  );
});
