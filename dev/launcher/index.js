import { liveScene } from '../scenes/liveScene.js';
import { recordingScene } from '../scenes/recordingScene.js';
import { sampleScene } from '../scenes/sampleScene.js';
import { createRun } from './createRun.js';
import { launch } from './launch.js';
import { parseOptions, USAGE } from './options.js';
import { checkPrerequisites } from './prerequisites.js';

function chooseScene(options) {
  if (options.region) return liveScene(options);
  return options.recording ? recordingScene(options) : sampleScene(options);
}

async function main(run) {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) {
    console.log(USAGE);
    return run.exit(0);
  }
  checkPrerequisites();
  const address = await launch(run, chooseScene(options), options);
  console.log(`\nStopside is running at ${address}\nPress Ctrl-C to stop it.\n`);
}

const run = createRun({ exitCodeOnSignal: 0 });
await main(run).catch(run.fail);
