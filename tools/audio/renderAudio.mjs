// Usage: npm run render:audio -- [--force | --phonemes] [id ...]
import { parseArgs } from 'node:util';
import { resolvePaths } from './paths.mjs';
import { renderTracks } from './renderCatalog.mjs';
import { findStaleTracks } from './renderState.mjs';
import { findUncertainWords } from './speech/syntheticVoice.mjs';
import { selectTracks } from './tracks.mjs';

// npm runs scripts in the repository's root directory.
const paths = resolvePaths(process.cwd());

async function printUncertainWords(tracks) {
  for (const { session, sentences, pronunciations } of tracks) {
    const texts = sentences.map((sentence) => sentence.text);
    const options = { pronunciations, cacheDirectory: paths.cacheDirectory };
    for (const { word, entryCount, phones, text } of await findUncertainWords(texts, options)) {
      const reason = entryCount === 0 ? 'guessed' : 'homograph';
      console.log([session.id, reason, word, phones, text].join('\t'));
    }
  }
}

function printResult({ id, pauseScale, error }) {
  if (error) {
    console.error(`${id}: ${error.message}`);
    process.exitCode = 1;
  } else {
    console.log(`${id}: rendered${pauseScale ? `, pause scale ${pauseScale.toFixed(2)}` : ''}`);
  }
}

try {
  const { values: flags, positionals: ids } = parseArgs({
    options: { force: { type: 'boolean' }, phonemes: { type: 'boolean' } },
    allowPositionals: true,
  });
  const tracks = selectTracks(paths, ids);
  if (flags.phonemes) {
    await printUncertainWords(tracks);
  } else {
    const tracksToRender = flags.force ? tracks : findStaleTracks(paths, tracks);
    console.log(`Rendering ${tracksToRender.length} of ${tracks.length} tracks.`);
    await renderTracks(paths, tracksToRender, printResult);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
