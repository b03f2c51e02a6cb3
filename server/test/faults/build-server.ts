import { execSync } from 'node:child_process';

/** Writes dist/ for the tests that spawn the server. `npm run check` reports type errors. */
export default function buildServer({ config }) {
  execSync('npm run build -- --noCheck', { cwd: config.root, stdio: 'inherit' });
}
