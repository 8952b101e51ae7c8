/**
 * Has `renderer` draw a preview to the screen of `gl`, and waits for the GPU by reading back
 * `region` of it as RGBA, bottom row first. The default region is one pixel.
 */
export function drawPreview(gl, renderer, frame, view, region = { width: 1, height: 1 }) {
  renderer.requestPreview(frame, view);
  return new Promise((resolve) => {
    // Callbacks run in order, so the renderer has drawn by then.
    requestAnimationFrame(() => {
      const pixels = new Uint8Array(region.width * region.height * 4);
      gl.bindFramebuffer(gl.FRAMEBUFFER, null);
      gl.readPixels(0, 0, region.width, region.height, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
      resolve(pixels);
    });
  });
}
