// Exits once the development server answers. Its first start loads the demo data, which takes a while.
import { setTimeout } from 'node:timers/promises';
import { API_HOST, API_PORT } from '../addresses.mts';

const POLL_INTERVAL_MS = 300;

function isApiAnswering(): Promise<boolean> {
  return fetch(`http://${API_HOST}:${API_PORT}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

while (!(await isApiAnswering())) await setTimeout(POLL_INTERVAL_MS);
