const definePass = (name, fragmentShader) => ({ name, fragmentShader, fetchesPerPixel: 1 });

const COPY_PASS = definePass(
  'copy',
  `uniform sampler2D source;
   in vec2 targetPosition;
   out vec4 color;
   void main() { color = texture(source, targetPosition); }`,
);

const FILL_PASS = definePass(
  'fill',
  `uniform vec4 fill;
   uniform float unused;
   out vec4 color;
   void main() { color = fill; }`,
);

const TWO_OUTPUT_PASS = definePass(
  'twoOutputs',
  `layout(location = 0) out vec4 first;
   layout(location = 1) out vec4 second;
   void main() { first = vec4(1, 0, 0, 1); second = vec4(0, 1, 0, 1); }`,
);

const MATRIX_PASS = definePass(
  'matrix',
  `uniform mat2 matrix;
   out vec4 color;
   void main() { color = vec4(matrix * vec2(0, 1), 0, 1); }`,
);

const createTexel = (gpu, options) => gpu.createTexture({ width: 1, height: 1, ...options });

export async function copyPixels({ gpu }, { pixels, width, height, fetchesPerPixel }) {
  const source = gpu.createTexture({ width, height, filter: 'nearest' });
  const target = gpu.createTexture({ width, height });
  await gpu.upload(source, pixels);
  await gpu.drawInSteps(COPY_PASS, { target, uniforms: { source }, fetchesPerPixel });
  return { pixels: await gpu.download(target), drawCount: gpu.getStatistics().drawCount };
}

export async function drawToTwoLayers({ gpu }) {
  const texture = createTexel(gpu, { layerCount: 3 });
  gpu.draw(TWO_OUTPUT_PASS, { target: [2, 1].map((layer) => ({ texture, layer })) });
  return [
    [...(await gpu.download(texture, { layer: 2 }))],
    [...(await gpu.download(texture, { layer: 1 }))],
  ];
}

export function fillTexel({ gpu }, { uniforms, format }) {
  const target = createTexel(gpu, { format });
  gpu.draw(FILL_PASS, { target, uniforms });
  return [...gpu.readPixels(target)];
}

export function multiplyMatrix({ gpu }, { matrix }) {
  const target = createTexel(gpu);
  gpu.draw(MATRIX_PASS, { target, uniforms: { matrix } });
  return [...gpu.readPixels(target)].slice(0, 2);
}

export function sampleOwnTarget({ gpu }) {
  const target = createTexel(gpu);
  gpu.draw(COPY_PASS, { target, uniforms: { source: target } });
}

export async function deleteTextureTwice({ gpu }, { texel }) {
  const deleted = createTexel(gpu);
  gpu.deleteTextures(deleted);
  const successor = createTexel(gpu);
  await gpu.upload(successor, Uint8Array.from(texel));
  gpu.deleteTextures(deleted);
  return [...gpu.readPixels(successor)];
}

export function createTexture({ gpu }, options) {
  return gpu.createTexture(options);
}
