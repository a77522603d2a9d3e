// `npm run smultron -- <args>`: the server's command line, on the dev database.
import { DEV_STACK } from './addresses';
import { runServerCommand } from './serverCommand';

process.exitCode = runServerCommand(DEV_STACK, process.argv.slice(2), process.cwd());
