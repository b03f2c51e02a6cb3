import path from 'node:path';

import { runExpo } from '../../scripts/run-expo';
import { EXPORT_DIRECTORY, IS_EXPORT_SKIPPED, PROJECT_DIRECTORY } from './environment';

export default function exportWebApp() {
  if (IS_EXPORT_SKIPPED) return;
  runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY], {
    projectDirectory: path.join(PROJECT_DIRECTORY, 'dev'),
  });
}
