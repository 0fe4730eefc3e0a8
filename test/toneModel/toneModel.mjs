/**
 * Generates a Vosk model of a few kilobytes in which each word is a pure tone. It has no trained
 * weights, so it tests engine wrappers, endpoints and text encoding, but not accuracy.
 *
 * Phone 0 is silence and phone N is word N. Kaldi numbers the same phones from 1.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeFst } from './fst.mjs';

/** The model's vocabulary. The non-ASCII words check UTF-8 handling. */
const TONE_WORDS = ['alpha', 'bravo', 'charlie', 'não', '안녕', '今日'];

/** The index of the mel filterbank bin that each word's tone is centred in. */
const WORD_BINS = [4, 7, 10, 13, 16, 19];

const MODEL_SAMPLE_RATE = 16000;
const BIN_COUNT = 23;
const LOWEST_FREQUENCY = 20;
const PHONE_COUNT = TONE_WORDS.length + 1;
const PHONES = Array.from({ length: PHONE_COUNT }, (_, phone) => phone);
const WORD_PHONES = PHONES.slice(1);
const SILENCE_BIAS = 4;
const WORD_ENTRY_COST = 3;
const TONE_AMPLITUDE = 8000;
const UNUSED_TRANSITION_ID = 999;

const convertHertzToMel = hertz => 1127 * Math.log(1 + hertz / 700);
const convertMelToHertz = mel => 700 * (Math.exp(mel / 1127) - 1);

const getToneFrequency = word => {
  if (!TONE_WORDS.includes(word)) {
    throw new RangeError(`word "${word}" is not in TONE_WORDS`);
  }
  const bin = WORD_BINS[TONE_WORDS.indexOf(word)];
  const lowestMel = convertHertzToMel(LOWEST_FREQUENCY);
  const highestMel = convertHertzToMel(MODEL_SAMPLE_RATE / 2);
  const binSpacing = (highestMel - lowestMel) / (BIN_COUNT + 1);
  return convertMelToHertz(lowestMel + (bin + 1) * binSpacing);
};

/** Each phone has one state, with a self-loop and an exit of probability 0.5 each. */
const formatTransitionModel = () =>
  [
    '<TransitionModel> <Topology> <TopologyEntry>',
    `<ForPhones> ${PHONES.map(phone => phone + 1).join(' ')} </ForPhones>`,
    '<State> 0 <PdfClass> 0 <Transition> 0 0.5 <Transition> 1 0.5 </State>',
    '<State> 1 </State> </TopologyEntry> </Topology>',
    `<Triples> ${PHONE_COUNT}`,
    ...PHONES.map(phone => `${phone + 1} 0 ${phone}`),
    '</Triples>',
    `<LogProbs> [ 0 ${'-0.693 '.repeat(2 * PHONE_COUNT)}]`,
    '</LogProbs> </TransitionModel>',
  ].join('\n');

/** A word scores its own bin's log energy minus the mean over all words' bins. */
const computeWordWeights = wordBin => {
  const weights = new Array(BIN_COUNT).fill(0);
  for (const bin of WORD_BINS) {
    weights[bin] = -1 / WORD_BINS.length;
  }
  weights[wordBin] += 1;
  return weights;
};

/** One affine layer, in which silence wins unless a word scores above SILENCE_BIAS. */
const formatNetwork = () => {
  const silenceWeights = new Array(BIN_COUNT).fill(0);
  const weightRows = [silenceWeights, ...WORD_BINS.map(computeWordWeights)];
  const biases = [SILENCE_BIAS, ...WORD_BINS.map(() => 0)];
  return [
    '<Nnet3> ',
    `input-node name=input dim=${BIN_COUNT}`,
    'component-node name=affine component=affine input=input',
    'output-node name=output input=affine objective=linear',
    '',
    '<NumComponents> 1 <ComponentName> affine <FixedAffineComponent>',
    '<LinearParams> [',
    `${weightRows.map(row => row.join(' ')).join('\n')} ]`,
    `<BiasParams> [ ${biases.join(' ')} ]`,
    '</FixedAffineComponent> </Nnet3>',
    '<LeftContext> 0 <RightContext> 0 <Priors> [ ]',
  ].join('\n');
};

const getSelfLoopTransitionId = phone => 2 * phone + 1;
const getExitTransitionId = phone => 2 * phone + 2;

/** Maps transition ids to words. State 0 is between phones; state N + 1 is inside phone N. */
const encodeLexiconGraph = () =>
  encodeFst([
    {
      isFinal: true,
      arcs: PHONES.map(phone => ({
        inputLabel: getSelfLoopTransitionId(phone),
        outputLabel: phone,
        weight: phone === 0 ? 0 : WORD_ENTRY_COST,
        nextState: phone + 1,
      })),
    },
    ...PHONES.map(phone => ({
      isFinal: false,
      arcs: [
        { inputLabel: getSelfLoopTransitionId(phone), nextState: phone + 1 },
        { inputLabel: getExitTransitionId(phone), nextState: 0 },
      ],
    })),
  ]);

/** Accepts any sequence of words at no cost. */
const encodeGrammarGraph = () =>
  encodeFst([
    {
      isFinal: true,
      arcs: WORD_PHONES.map(wordId => ({
        inputLabel: wordId,
        outputLabel: wordId,
        nextState: 0,
      })),
    },
  ]);

const joinLines = lines => `${lines.join('\n')}\n`;

/** Returns the model's file contents, keyed by path relative to the model directory. */
export const createToneModelFiles = () => ({
  'am/final.mdl': joinLines([formatTransitionModel(), formatNetwork()]),
  'conf/fbank.conf': joinLines([
    `--sample-frequency=${MODEL_SAMPLE_RATE}`,
    `--num-mel-bins=${BIN_COUNT}`,
  ]),
  'conf/model.conf': joinLines([
    '--beam=10',
    '--lattice-beam=2',
    '--acoustic-scale=1.0',
    '--frame-subsampling-factor=3',
    '--endpoint.silence-phones=1',
    '--endpoint.rule2.min-trailing-silence=0.5',
  ]),
  'graph/HCLr.fst': encodeLexiconGraph(),
  'graph/Gr.fst': encodeGrammarGraph(),
  'graph/disambig_tid.int': joinLines([UNUSED_TRANSITION_ID]),
  'graph/words.txt': joinLines(
    ['<eps>', ...TONE_WORDS].map((word, wordId) => `${word} ${wordId}`),
  ),
});

/** Writes the model into `directory`, creating it if needed. */
export const writeToneModel = directory => {
  for (const [name, content] of Object.entries(createToneModelFiles())) {
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
};

/**
 * Returns mono 16-bit PCM that the model recognizes as `words`.
 * Equal neighbours are recognized as one word unless silence separates them.
 * @param {(string|null)[]} words Entries of TONE_WORDS; null is silence.
 */
export const synthesizeTones = (
  words,
  { sampleRate = MODEL_SAMPLE_RATE, wordSeconds = 0.4 } = {},
) => {
  const sampleCount = Math.round(sampleRate * wordSeconds);
  const synthesizeWord = word => {
    const frequency = word === null ? 0 : getToneFrequency(word);
    const radiansPerSample = (2 * Math.PI * frequency) / sampleRate;
    const samples = Int16Array.from(
      { length: sampleCount },
      (_, index) => TONE_AMPLITUDE * Math.sin(index * radiansPerSample),
    );
    return Buffer.from(samples.buffer);
  };
  return Buffer.concat(words.map(synthesizeWord));
};
