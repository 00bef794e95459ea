export { resolveZip } from '../zip/resolveZip';
