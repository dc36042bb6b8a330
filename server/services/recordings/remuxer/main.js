import { joinSegments } from './joinSegments.js';
import { prepareUpload } from './prepareUpload.js';

const commands = { joinSegments, prepareUpload };

const { commandName, input, outputDirectory } = JSON.parse(process.argv[2]);
const result = await commands[commandName](input, outputDirectory);
process.stdout.write(JSON.stringify(result));
