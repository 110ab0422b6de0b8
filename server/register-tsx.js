// Passed to `node --import`, so that worker threads inherit it. On Node 20, `--import tsx` covers the main thread only.
import { register } from 'tsx/esm/api';

register();
