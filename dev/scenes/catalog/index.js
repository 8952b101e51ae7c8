import { BILLIARDS } from './billiards';
import { CHESS } from './chess';
import { COFFEE } from './coffee';
import { MUSHROOMS } from './mushrooms';
import { ORANGES } from './oranges';

/**
 * The fake camera's roll, oldest first. Lengths are in centimetres and colours in linear sRGB.
 *
 * - `capture`: options for `writeLytroFile`.
 * - `camera`: `nearDepth` has lambda -10, and the thumbnail is focused at `subjectDepth`.
 * - `lights`: rectangles. An optional `getTransmission(position)` casts the shade of unseen leaves.
 * - `getEnvironment(direction)`: the light from outside the model, which must fill the frame.
 * - `ambient`: the light of every bounce after the first. `haze` is optional.
 */
export const SCENES = [ORANGES, COFFEE, MUSHROOMS, CHESS, BILLIARDS];
