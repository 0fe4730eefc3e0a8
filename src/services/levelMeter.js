import { clampToRange } from '../utils/range.js';

// 5 s of 100 ms blocks, which is long enough to contain a pause between phrases.
const NOISE_WINDOW_LENGTH = 50;
// A microphone delivers near-zero samples while it starts. They are not room noise.
const DIGITAL_SILENCE_DBFS = -90;
// Keeps a sustained loud sound from being measured as the noise floor.
const MAX_NOISE_FLOOR_DBFS = -40;
const LEVEL_RANGE_DB = 32;

/**
 * Creates a converter from block RMS (1 is full scale) to a level from 0 to 1.
 * Microphone gain differs by tens of decibels between devices, so the level is
 * relative to the noise floor: the quietest recent block.
 */
export const createLevelMeter = () => {
  let recentDbfs = [];

  const measureLevel = rms => {
    const dbfs = 20 * Math.log10(rms);
    if (dbfs <= DIGITAL_SILENCE_DBFS) {
      return 0;
    }
    recentDbfs = [...recentDbfs, dbfs].slice(-NOISE_WINDOW_LENGTH);
    const noiseFloorDbfs = Math.min(MAX_NOISE_FLOOR_DBFS, ...recentDbfs);
    const level = (dbfs - noiseFloorDbfs) / LEVEL_RANGE_DB;
    return clampToRange(level, { min: 0, max: 1 });
  };

  return { measureLevel };
};
