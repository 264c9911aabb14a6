import { runProgram } from './runProgram.mjs';
import { decodeSamples, SAMPLE_RATE } from './samples.mjs';

const RAW_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const RAW_INPUT = [...RAW_FORMAT, '-i', 'pipe:0'];
const RAW_OUTPUT = [...RAW_FORMAT, 'pipe:1'];

function runFfmpeg(args, samples) {
  const input = samples && Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);
  return runProgram('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], input);
}

/** Decodes the files as the inputs of filterGraph and returns its output. */
export async function filterFiles(files, filterGraph) {
  const inputs = files.flatMap((file) => ['-i', file]);
  const { stdout } = await runFfmpeg([...inputs, '-filter_complex', filterGraph, ...RAW_OUTPUT]);
  return decodeSamples(stdout);
}

export async function filterSamples(samples, filterGraph) {
  const args = [...RAW_INPUT, '-filter_complex', filterGraph, ...RAW_OUTPUT];
  return decodeSamples((await runFfmpeg(args, samples)).stdout);
}

function readSummaryValue(stderr, label) {
  const summary = stderr.slice(stderr.lastIndexOf('Summary:'));
  return Number(summary.match(new RegExp(`${label}:\\s+(\\S+)`))[1]);
}

/** Returns the integrated loudness in LUFS, as EBU R 128 defines it. */
export async function measureLoudness(samples) {
  const args = [...RAW_INPUT, '-af', 'ebur128=framelog=verbose', '-f', 'null', '-'];
  return readSummaryValue((await runFfmpeg(args, samples)).stderr, 'I');
}

/** @returns {Promise<{durationSec: number, loudnessLufs: number, truePeakDb: number}>} */
export async function measureFile(file) {
  const meterArgs = ['-i', file, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'];
  const probeArgs = ['-show_entries', 'format=duration', '-of', 'csv=p=0', file];
  const { stderr } = await runFfmpeg(meterArgs);
  const { stdout } = await runProgram('ffprobe', probeArgs);
  return {
    durationSec: Number(stdout),
    loudnessLufs: readSummaryValue(stderr, 'I'),
    truePeakDb: readSummaryValue(stderr, 'Peak'),
  };
}

export async function encodeAac(samples, { file, filter, bitRate }) {
  const codecArgs = ['-c:a', 'aac', '-b:a', String(bitRate)];
  // bitexact omits the encoder's version, so equal input gives an equal file.
  const containerArgs = ['-fflags', '+bitexact', '-flags', '+bitexact', '-movflags', '+faststart'];
  await runFfmpeg([...RAW_INPUT, '-af', filter, ...codecArgs, ...containerArgs, file], samples);
}
