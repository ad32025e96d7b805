// Expo transpiles only this file; tsx compiles the root config.
import 'tsx/cjs';

import path from 'node:path';

process.loadEnvFile(path.join(__dirname, 'sample.env'));

export { default } from '../app.config';
