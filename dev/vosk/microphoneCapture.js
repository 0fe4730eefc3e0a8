export const SAMPLE_RATE = 16000;

// Unprocessed audio, like the recognition input that the phones record from.
const AUDIO_CONSTRAINTS = {
  channelCount: 1,
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

/**
 * Opens the microphone and resolves to the function that releases it.
 * @param {(samples: Float32Array) => void} onBlock Receives each 100 ms of audio.
 */
export const captureMicrophone = async onBlock => {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: AUDIO_CONSTRAINTS,
  });
  const audioContext = new AudioContext({ sampleRate: SAMPLE_RATE });
  const releaseMicrophone = () => {
    stream.getTracks().forEach(track => track.stop());
    return audioContext.close();
  };

  try {
    await audioContext.audioWorklet.addModule('/public/blockProcessor.js');
    const blockNode = new AudioWorkletNode(audioContext, 'block-processor', {
      numberOfOutputs: 0,
    });
    blockNode.port.onmessage = event => onBlock(event.data);
    audioContext.createMediaStreamSource(stream).connect(blockNode);
  } catch (error) {
    await releaseMicrophone();
    throw error;
  }
  return releaseMicrophone;
};
