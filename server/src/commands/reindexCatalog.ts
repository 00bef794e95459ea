import { Command } from 'commander';
import { rebuildSearchIndex } from '../search/rebuildSearchIndex';
import { connectFirestore } from './connectFirestore';

async function reindexCatalog({ project }: { project?: string }): Promise<void> {
  const firestore = await connectFirestore(project);
  try {
    console.log('Rebuilding the search index…');
    const { campCount, cellCount, warnings } = await rebuildSearchIndex(firestore);
    for (const warning of warnings) {
      console.warn(`Skipped ${warning}`);
    }
    console.log(
      `Indexed camps: ${campCount}; cells: ${cellCount}; skipped records: ${warnings.length}`,
    );
  } finally {
    await firestore.terminate();
  }
}

const command = new Command('catalog:reindex')
  .description('Rebuilds the search index from the camps collection.')
  .option('--project <id>', 'the Firebase project (default: the running emulator)')
  .action(reindexCatalog);

command.parseAsync().catch((error: Error) => command.error(error.message));
