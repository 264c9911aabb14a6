// Usage: npm run check:release
//        npm run check:release -- --approve --reviewer "Full Name" file ...
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { resolvePaths } from '../audio/paths.mjs';
import { findStaleTracks } from '../audio/renderState.mjs';
import { selectTracks } from '../audio/tracks.mjs';
import { readJson } from '../files.mjs';
import { listReviewItems, toItemName } from './reviewItems.mjs';

// npm runs scripts in the repository's root directory.
const paths = resolvePaths(process.cwd());

/** Otherwise a reviewer could approve a script while the app still plays its earlier wording. */
function assertAudioIsCurrent() {
  const staleIds = findStaleTracks(paths, selectTracks(paths, [])).map(({ session }) => session.id);
  if (staleIds.length > 0) {
    throw new Error(`The audio of ${staleIds.join(', ')} is stale. Run npm run render:audio.`);
  }
}

function recordApprovals(files, reviewer) {
  if (!reviewer?.trim() || files.length === 0) {
    throw new Error('--approve requires --reviewer "Full Name" and at least one file.');
  }
  const items = listReviewItems(paths);
  const approvals = readJson(paths.approvalsFile);
  for (const file of files) {
    const item = items.find(({ name }) => name === toItemName(paths.rootDirectory, file));
    if (!item) throw new Error(`${file} is not a review item. npm run check:release lists them.`);
    approvals[item.name] = {
      contentHash: item.contentHash,
      reviewer: reviewer.trim(),
      approvedAt: new Date().toISOString(),
    };
  }
  writeFileSync(paths.approvalsFile, `${JSON.stringify(approvals, null, 2)}\n`);
  console.log(`Recorded the approval of ${files.join(', ')}.`);
}

function checkApprovals() {
  const items = listReviewItems(paths);
  const approvals = readJson(paths.approvalsFile);
  const pendingItems = items.filter(
    ({ name, contentHash }) => approvals[name]?.contentHash !== contentHash,
  );
  for (const { name } of pendingItems) {
    console.log(`${approvals[name] ? 'changed since approval' : 'not reviewed'}: ${name}`);
  }
  if (pendingItems.length > 0) {
    throw new Error(
      `${pendingItems.length} of ${items.length} items need a person's approval. ` +
        'docs/content.md explains how to record one.',
    );
  }
  console.log(`All ${items.length} items are approved.`);
}

try {
  const { values: options, positionals: files } = parseArgs({
    options: { approve: { type: 'boolean' }, reviewer: { type: 'string' } },
    allowPositionals: true,
  });
  if (!options.approve && (options.reviewer || files.length > 0)) {
    throw new Error('--reviewer and file arguments require --approve.');
  }
  assertAudioIsCurrent();
  if (options.approve) recordApprovals(files, options.reviewer);
  else checkApprovals();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
