import { COLOR_GLSL, getColorUniforms } from '../../modules/light-field/passes/color';

const GREY_RAMP_PASS = {
  name: 'greyRamp',
  fragmentShader: /* glsl */ `
${COLOR_GLSL}
out vec4 color;

void main() {
  color = vec4(developColor(vec3(floor(gl_FragCoord.x) / 100.0)), 1.0);
}
`,
};

/** Develops the linear greys 0, 0.01, ... 1 to an RGBA image. */
export function developGreyRamp({ gpu }, frame) {
  const target = gpu.createTexture({ width: 101, height: 1 });
  gpu.draw(GREY_RAMP_PASS, { target, uniforms: getColorUniforms(frame) });
  return { data: gpu.readPixels(target) };
}
