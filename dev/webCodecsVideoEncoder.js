import {
  BufferTarget,
  canEncodeVideo,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

const CODEC = 'avc';
const BT709_LIMITED = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false };

/**
 * The browser's stand-in for modules/light-field/native/videoEncoder.js, which documents the
 * interface. It keeps the compressed file in memory until `finish`.
 */
export async function createWebCodecsVideoEncoder(output, settings) {
  const { width, height, framesPerSecond } = settings;
  const quality = new Quality({ bitrate: settings.bitsPerSecond });
  if (!(await canEncodeVideo(CODEC, { width, height, quality }))) return null;

  const file = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const track = new VideoSampleSource({
    codec: CODEC,
    quality,
    keyFrameInterval: settings.keyFrameIntervalSeconds,
  });
  file.addVideoTrack(track, { frameRate: framesPerSecond, rotation: settings.rotationDegrees });
  await file.start();
  let frameCount = 0;

  async function appendFrame(nv12Bytes) {
    const sample = new VideoSample(nv12Bytes, {
      format: 'NV12',
      codedWidth: width,
      codedHeight: height,
      colorSpace: BT709_LIMITED,
      timestamp: frameCount / framesPerSecond,
      duration: 1 / framesPerSecond,
    });
    frameCount += 1;
    await track.add(sample).finally(() => sample.close());
  }

  async function finish() {
    await file.finalize();
    await output.appendBytes(new Uint8Array(file.target.buffer));
  }

  async function release() {
    if (file.state === 'started') await file.cancel();
  }

  return { appendFrame, finish, release };
}
