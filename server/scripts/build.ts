import path from 'node:path';
import { buildFunctions } from './buildFunctions';
import { writeLockFile } from './writeLockFile';

const outputDirectory = path.join(__dirname, '../dist');

void buildFunctions(outputDirectory).then(() => writeLockFile(outputDirectory));
