import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const H264_HIGH_LEVEL_4_2 = 'avc1.64002a';
const BT709_LIMITED = { primaries: 'bt709', transfer: 'bt709', matrix: 'bt709', fullRange: false };
const MICROSECONDS_PER_SECOND = 1e6;

// Chromium's software encoder starts at a low quality, and its key frames differ from the frames
// between them, so a loop would pulse at its seam. Its first frames are therefore discarded, and
// every frame is a key frame, which takes more bits than `settings` ask for.
const WARM_UP_FRAME_COUNT = 6;
const KEY_FRAME_BITRATE_FACTOR = 3;

/**
 * The browser's stand-in for modules/light-field/native/videoEncoder.js, which documents the
 * interface. It keeps the compressed frames in memory until `finish`.
 */
export async function createWebCodecsVideoEncoder(output, settings) {
  const { width, height, framesPerSecond } = settings;
  const bitrate = settings.bitsPerSecond * KEY_FRAME_BITRATE_FACTOR;
  const config = { codec: H264_HIGH_LEVEL_4_2, width, height, bitrate, framerate: framesPerSecond };
  if (!(await VideoEncoder.isConfigSupported(config)).supported) return null;

  const packets = [];
  let trackMetadata;
  let frameIndex = -WARM_UP_FRAME_COUNT;
  const encoder = new VideoEncoder({
    output(chunk, metadata) {
      trackMetadata ??= metadata;
      if (chunk.timestamp >= 0) packets.push(EncodedPacket.fromEncodedChunk(chunk));
    },
    // flush() rejects with the same error.
    error() {},
  });
  encoder.configure(config);

  async function appendFrame(nv12Bytes) {
    const frame = new VideoFrame(nv12Bytes, {
      format: 'NV12',
      codedWidth: width,
      codedHeight: height,
      colorSpace: BT709_LIMITED,
      timestamp: Math.round((frameIndex * MICROSECONDS_PER_SECOND) / framesPerSecond),
      duration: Math.round(MICROSECONDS_PER_SECOND / framesPerSecond),
    });
    encoder.encode(frame, { keyFrame: true });
    frame.close();
    await encoder.flush();
    const wasWarmUp = frameIndex < 0;
    frameIndex += 1;
    if (wasWarmUp) await appendFrame(nv12Bytes);
  }

  async function finish() {
    const file = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
    const track = new EncodedVideoPacketSource('avc');
    file.addVideoTrack(track, { frameRate: framesPerSecond, rotation: settings.rotationDegrees });
    await file.start();
    for (const packet of packets) await track.add(packet, trackMetadata);
    await file.finalize();
    await output.appendBytes(new Uint8Array(file.target.buffer));
  }

  async function release() {
    if (encoder.state !== 'closed') encoder.close();
  }

  return { appendFrame, finish, release };
}
