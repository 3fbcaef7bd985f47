import { parseCatalog } from './sourceEntry';
import sources from './sources.json';

export const bundledCatalog = parseCatalog(sources);
