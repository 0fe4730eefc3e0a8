/* global sampleRate */
const BLOCK_LENGTH = sampleRate / 10;

/** An audio worklet that posts its input to the main thread in blocks of 100 ms. */
class BlockProcessor extends AudioWorkletProcessor {
  samples = [];

  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= BLOCK_LENGTH) {
      this.port.postMessage(
        Float32Array.from(this.samples.splice(0, BLOCK_LENGTH)),
      );
    }
    return true;
  }
}

registerProcessor('block-processor', BlockProcessor);
