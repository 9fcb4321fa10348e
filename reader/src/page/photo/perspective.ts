import { type Slope, TILE } from './slopes.ts';

/** Lines that are parallel on paper meet in one point of a photo: at (1, slope) / convergence. */
export interface Fan {
  /** At the centre of the photo. */
  slope: number;
  convergence: number;
}

const TOLERANCE = 0.012;
/** A sheet does not curl more steeply than this; such lines belong to something else. */
const STEEPEST_CURL = 0.07;

const spread = ({ x, y, slope }: Slope): number => slope * x - y;
const residual = (fan: Fan, measured: Slope): number =>
  measured.slope - fan.slope - fan.convergence * spread(measured);
const support = (fan: Fan, measured: Slope): number =>
  measured.weight / (1 + (residual(fan, measured) / TOLERANCE) ** 2) ** 2;

/** The fan that most slopes agree with, so that a table's grain or a slanted logo has no say. */
export function fanOf(slopes: Slope[]): Fan {
  let best: Fan = { slope: 0, convergence: 0 };
  let most = 0;
  for (const a of slopes) {
    for (const b of slopes) {
      if (a !== b && spread(b) - spread(a) < 2 * TILE) continue;
      const convergence = a === b ? 0 : (b.slope - a.slope) / (spread(b) - spread(a));
      const fan = { slope: a.slope - convergence * spread(a), convergence };
      const total = slopes.reduce((sum, measured) => sum + support(fan, measured), 0);
      if (total > most) [best, most] = [fan, total];
    }
  }
  for (let round = 0; round < 3; round++) best = refined(best, slopes);
  return best;
}

/** Weighted least squares, which lean towards no perspective where there is little evidence. */
function refined(fan: Fan, slopes: Slope[]): Fan {
  let [weights, sumX, sumY, sumXX, sumXY] = [0.01, 0, 0, 0.1 * TILE ** 2, 0];
  for (const measured of slopes) {
    const [weight, x] = [support(fan, measured), spread(measured)];
    weights += weight;
    sumX += weight * x;
    sumY += weight * measured.slope;
    sumXX += weight * x * x;
    sumXY += weight * x * measured.slope;
  }
  const convergence = (weights * sumXY - sumX * sumY) / (weights * sumXX - sumX * sumX);
  return { slope: (sumY - convergence * sumX) / weights, convergence };
}

/** The slope that the fan leaves unexplained near a point: the sheet's curl or fold. */
export function curlAt(fan: Fan, slopes: Slope[], x: number, y: number): number {
  let [sum, weights] = [0, 0.15];
  for (const measured of slopes) {
    const distance = ((measured.x - x) / (0.6 * TILE)) ** 2 + ((measured.y - y) / (1.3 * TILE)) ** 2;
    const curl = residual(fan, measured);
    if (distance > 9 || Math.abs(curl) > STEEPEST_CURL) continue;
    const weight = measured.weight ** 2 * Math.exp(-distance / 2);
    sum += weight * curl;
    weights += weight;
  }
  return sum / weights;
}
