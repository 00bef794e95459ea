import path from 'node:path';
import { buildFunctions } from './buildFunctions';

void buildFunctions(path.join(__dirname, '../dist'));
