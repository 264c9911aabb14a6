import { execFile } from 'node:child_process';

/**
 * Runs a program without a shell and writes input to its stdin.
 *
 * @returns {Promise<{stdout: Buffer, stderr: string}>}
 */
export function runProgram(program, args, input) {
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: Infinity };
    const child = execFile(program, args, options, (error, stdout, stderr) => {
      if (error?.code === 'ENOENT') {
        reject(new Error(`${program} is not on PATH. docs/content.md lists the packages.`));
      } else if (error) {
        reject(error);
      } else {
        resolve({ stdout, stderr: stderr.toString() });
      }
    });
    // A program that fails closes its stdin early. The callback reports that failure.
    child.stdin.on('error', () => {});
    child.stdin.end(input);
  });
}
