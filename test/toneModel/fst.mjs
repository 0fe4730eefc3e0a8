const FST_MAGIC_NUMBER = 2125659606;
const FST_FILE_VERSION = 2;
const NO_SYMBOL_TABLES = 0;
const EXPANDED_AND_MUTABLE_PROPERTIES = 3;
const START_STATE = 0;

// OpenFst files use the host's byte order, as typed arrays do.
const encodeInt32 = value => Buffer.from(Int32Array.of(value).buffer);
const encodeInt64 = value =>
  Buffer.from(BigInt64Array.of(BigInt(value)).buffer);
const encodeFloat32 = value => Buffer.from(Float32Array.of(value).buffer);
const encodeString = text =>
  Buffer.concat([encodeInt32(text.length), Buffer.from(text, 'ascii')]);

const encodeArc = ({ inputLabel, outputLabel = 0, weight = 0, nextState }) =>
  Buffer.concat([
    encodeInt32(inputLabel),
    encodeInt32(outputLabel),
    encodeFloat32(weight),
    encodeInt32(nextState),
  ]);

const encodeState = ({ isFinal, arcs }) =>
  Buffer.concat([
    encodeFloat32(isFinal ? 0 : Infinity),
    encodeInt64(arcs.length),
    ...arcs.map(encodeArc),
  ]);

/**
 * Serializes a transducer in OpenFst's binary "vector" format. State 0 is the start state.
 * @param {{ isFinal: boolean, arcs: object[] }[]} states
 */
export const encodeFst = states =>
  Buffer.concat([
    encodeInt32(FST_MAGIC_NUMBER),
    encodeString('vector'),
    encodeString('standard'),
    encodeInt32(FST_FILE_VERSION),
    encodeInt32(NO_SYMBOL_TABLES),
    encodeInt64(EXPANDED_AND_MUTABLE_PROPERTIES),
    encodeInt64(START_STATE),
    encodeInt64(states.length),
    encodeInt64(states.flatMap(state => state.arcs).length),
    ...states.map(encodeState),
  ]);
