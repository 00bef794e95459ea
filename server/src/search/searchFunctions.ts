export { resolveZip } from '../zip/resolveZip';
export { searchCamps } from './searchCamps';
export { updateSearchIndex } from './updateSearchIndex';
