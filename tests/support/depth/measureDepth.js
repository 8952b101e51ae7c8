import { convertFocusToLambda } from '../../../modules/light-field/cameraModels';
import { getFocusAt } from '../../../modules/light-field/depth';
import { readDepthPixel } from '../../../modules/light-field/passes/depthMap';

export function getTapLambda(depth, frame, [x, y]) {
  return convertFocusToLambda(getFocusAt(depth, frame, { x, y }), frame.model);
}

/** The lambdas, row by row, where `isIncluded(x, y)`; its arguments are fractions of the size. */
export function listLambdas(depth, isIncluded = () => true) {
  const lambdas = [];
  for (let row = 0; row < depth.height; row += 1) {
    for (let column = 0; column < depth.width; column += 1) {
      if (isIncluded((column + 0.5) / depth.width, (row + 0.5) / depth.height)) {
        lambdas.push(readDepthPixel(depth, column, row).lambda);
      }
    }
  }
  return lambdas;
}

export function createRectangleFilter([left, top], [right, bottom]) {
  return (x, y) => x > left && x < right && y > top && y < bottom;
}

export function getFractionNear(lambdas, expectedLambda, tolerance) {
  const nearLambdas = lambdas.filter((lambda) => Math.abs(lambda - expectedLambda) <= tolerance);
  return nearLambdas.length / lambdas.length;
}

export function getSpread(lambdas) {
  return Math.max(...lambdas) - Math.min(...lambdas);
}
