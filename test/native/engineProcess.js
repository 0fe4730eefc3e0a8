/**
 * Controls an engine driver, which reads one command a line and prints one JSON message a line.
 *
 * | Command                       | Messages                                                |
 * | load <directory>              | load { ok }                                             |
 * | start <sessionId>             | start { ok }                                            |
 * | audio <sessionId> <samples…>  | level { rms }; result { isFinal, output } or failure    |
 * | stop                          |                                                         |
 * | suspend, resume               | None. The worker blocks after its next result meanwhile |
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { synthesizeTones } from '../toneModel/toneModel.mjs';

const BLOCK_SAMPLE_COUNT = 1600;

/** Returns 100 ms blocks of samples, four for each word. A null word is silence. */
export const synthesizeBlocks = words => {
  const samples = new Int16Array(new Uint8Array(synthesizeTones(words)).buffer);
  return Array.from(
    { length: samples.length / BLOCK_SAMPLE_COUNT },
    (_, index) =>
      samples.subarray(
        index * BLOCK_SAMPLE_COUNT,
        (index + 1) * BLOCK_SAMPLE_COUNT,
      ),
  );
};

export const spawnEngine = ([command, ...args], extraEnv = {}) => {
  // The C locale exposes any dependence on the host's text encoding.
  const env = { ...process.env, LC_ALL: 'C', ...extraEnv };
  const child = spawn(command, args, { env });
  const closeEvent = once(child, 'close');
  const outputLines = createInterface({ input: child.stdout });
  const messages = [];
  let errorOutput = '';

  outputLines.on('line', line => messages.push(JSON.parse(line)));
  child.stderr.on('data', data => {
    errorOutput += data;
  });

  const createExitError = ([exitCode, signal]) =>
    new Error(`The driver exited with ${exitCode ?? signal}:\n${errorOutput}`);

  const sendCommand = (...fields) => child.stdin.write(`${fields.join(' ')}\n`);

  const getMessages = type => messages.filter(message => message.type === type);

  /** Resolves to the next message with `type` and `sessionId`, or rejects if the driver exits first. */
  const waitForMessage = (type, sessionId) =>
    new Promise((resolve, reject) => {
      const checkLastMessage = () => {
        const message = messages.at(-1);
        if (message.type === type && message.sessionId === sessionId) {
          outputLines.off('line', checkLastMessage);
          resolve(message);
        }
      };
      outputLines.on('line', checkLastMessage);
      closeEvent.then(status => reject(createExitError(status)));
    });

  const sendRequest = async (name, argument) => {
    sendCommand(name, argument);
    return (await waitForMessage(name)).ok;
  };

  const sendAudio = (sessionId, block) =>
    sendCommand('audio', sessionId, ...block);

  /** Decodes one block and resolves to its `{ text, isFinal }`. */
  const decodeBlock = async (sessionId, block) => {
    sendAudio(sessionId, block);
    const { output, isFinal } = await waitForMessage('result', sessionId);
    return { text: output.partial ?? output.text, isFinal };
  };

  /** Decodes `words` and the silence that ends the utterance, and resolves to all results. */
  const decodeUtterance = async (sessionId, words) => {
    const results = [];
    for (const block of synthesizeBlocks([...words, null, null, null])) {
      results.push(await decodeBlock(sessionId, block));
    }
    return results;
  };

  /** Closes the engine. Rejects on a crash, a leak or a sanitizer report. */
  const close = async () => {
    child.stdin.end();
    const status = await closeEvent;
    if (status[0] !== 0) {
      throw createExitError(status);
    }
  };

  return {
    loadModel: directory => sendRequest('load', directory),
    startSession: sessionId => sendRequest('start', sessionId),
    getErrorOutput: () => errorOutput,
    sendCommand,
    sendAudio,
    decodeBlock,
    decodeUtterance,
    getMessages,
    waitForMessage,
    close,
  };
};
