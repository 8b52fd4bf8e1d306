import type { HarmonicPartial } from "./harmonicSeries";

/** A smaller fitted stretch (0.002 is 3.5 cents) is measurement noise rather than string stiffness. */
const MIN_RELATIVE_STRETCH = 0.002;
const MIN_STRETCH_PARTIAL_COUNT = 4;

/**
 * Estimates the fundamental from one or more partials by weighted least squares. Partial `h` of a stiff
 * string is sharp in proportion to h², so a significant slope over h² is extrapolated back to h = 1.
 */
export function estimateFundamentalHz(partials: HarmonicPartial[]): number {
  const points = partials.map(({ harmonic, peak }) => ({
    x: harmonic ** 2 - 1,
    y: peak.frequencyHz / harmonic,
    // The inverse of the variance of y.
    weight: (peak.magnitude * harmonic) ** 2,
  }));
  const totalWeight = points.reduce((sum, { weight }) => sum + weight, 0);
  const meanX = points.reduce((sum, { x, weight }) => sum + weight * x, 0) / totalWeight;
  const meanHz = points.reduce((sum, { y, weight }) => sum + weight * y, 0) / totalWeight;
  if (points.length < MIN_STRETCH_PARTIAL_COUNT) return meanHz;

  const covariance = points.reduce((sum, { x, y, weight }) => sum + weight * (x - meanX) * (y - meanHz), 0);
  const variance = points.reduce((sum, { x, weight }) => sum + weight * (x - meanX) ** 2, 0);
  const stretchHz = (covariance / variance) * meanX;
  return stretchHz > MIN_RELATIVE_STRETCH * meanHz ? meanHz - stretchHz : meanHz;
}
