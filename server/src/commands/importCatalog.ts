import path from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import { FIELDS, isField, type Field } from '../import/fields';
import { IGNORED_COLUMN, type ColumnMapping, type DefaultValues } from '../import/options';
import { runImport } from '../import/runImport';
import { collapseWhitespace, toComparisonKey } from '../import/values/text';
import { connectFirestore } from './connectFirestore';

interface CommandOptions {
  dryRun?: boolean;
  json?: boolean;
  set?: DefaultValues;
  column?: ColumnMapping[];
  sheet?: string;
  prune?: boolean;
  overwrite?: boolean;
  project?: string;
}

function parseField(text: string): Field {
  const field = toComparisonKey(text);
  if (!isField(field)) {
    throw new InvalidArgumentError(`field must be one of ${FIELDS.join(', ')}.`);
  }
  return field;
}

function addDefaultValue(argument: string, defaultValues: DefaultValues = {}): DefaultValues {
  const [, field, value] = /^([^=]+)=(.*\S.*)$/s.exec(argument) ?? [];
  if (!field || !value) {
    throw new InvalidArgumentError('It must have the form field=value.');
  }
  return { ...defaultValues, [parseField(field)]: collapseWhitespace(value) };
}

function addColumnMapping(argument: string, mappings: ColumnMapping[] = []): ColumnMapping[] {
  const [, header, field] = /^(.+)=([^=]+)$/s.exec(argument) ?? [];
  if (!header || !field) {
    throw new InvalidArgumentError('It must have the form "Header=field".');
  }
  return [...mappings, { header, field: field === IGNORED_COLUMN ? field : parseField(field) }];
}

async function importCatalog(file: string, options: CommandOptions): Promise<void> {
  // npm runs a script in the project root, and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  const importOptions = {
    defaultValues: options.set,
    columnMappings: options.column,
    sheetName: options.sheet,
    isDryRun: options.dryRun,
    shouldPrune: options.prune,
    shouldOverwrite: options.overwrite,
    shouldPrintJson: options.json,
  };
  const firestore = await connectFirestore(options.project);
  try {
    process.exitCode = await runImport(firestore, filePath, importOptions, console.log);
  } finally {
    await firestore.terminate();
  }
}

const command = new Command('catalog:import')
  .description('Imports camps from a spreadsheet; see docs/catalog.md.')
  .argument('<file>', 'a CSV or XLSX file with one session a row')
  .option('--dry-run', 'print the report and write nothing')
  .option('--json', 'end the output with a one-line JSON summary')
  .option('--set <field=value>', 'supply a value that the file lacks (repeatable)', addDefaultValue)
  .option(
    '--column <Header=field>',
    'map a header to a field, or to "ignore" (repeatable)',
    addColumnMapping,
  )
  .option('--sheet <name>', 'select a sheet when several list camps')
  .option('--prune', 'withdraw the stored sessions of listed camps that the file lacks')
  .option('--overwrite', 'replace camps that a curator edited')
  .option('--project <id>', 'the Firebase project (default: the running emulator)')
  .action(importCatalog);

command.parseAsync().catch((error: Error) => command.error(error.message));
