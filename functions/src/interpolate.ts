import { findFloorIndex } from '@darbak/core/path';

export function interpolateValues(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Reads a piecewise linear function. `input` must lie between the first and the last of the ascending `inputs`. */
export function interpolateTable(inputs: number[], outputs: number[], input: number): number {
  const index = Math.min(findFloorIndex(inputs, input), inputs.length - 2);
  const fraction = (input - inputs[index]) / (inputs[index + 1] - inputs[index]);
  return interpolateValues(outputs[index], outputs[index + 1], fraction);
}
