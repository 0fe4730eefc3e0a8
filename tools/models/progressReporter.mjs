const BYTES_PER_MEGABYTE = 1_000_000;

/**
 * Returns a function that prints the progress of one model's download to `stream`.
 * A terminal gets one line that updates, and a log gets a line for every 25%.
 */
export const createProgressReporter = (model, stream) => {
  const label = `${model.name} (${Math.round(
    model.zipBytes / BYTES_PER_MEGABYTE,
  )} MB)`;
  const percentStep = stream.isTTY ? 1 : 25;
  let reportedPercent = null;

  return byteCount => {
    const exactPercent = Math.min(100, (100 * byteCount) / model.zipBytes);
    const percent = exactPercent - (exactPercent % percentStep);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      const lineEnd = stream.isTTY && percent < 100 ? '\r' : '\n';
      stream.write(`${label}: ${percent}%${lineEnd}`);
    }
  };
};
