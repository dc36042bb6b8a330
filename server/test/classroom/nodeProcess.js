import { readChildOptions, reportReady } from '../../../bench/support/childProcess.js';
import { createAppWithStandIns } from '../../../dev/createAppWithStandIns.js';

const app = await createAppWithStandIns(readChildOptions());
await app.listen();
reportReady({});
