import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';

function configurePlayer(player) {
  player.loop = true;
  player.muted = true;
  // The default would stop the user's music.
  player.audioMixingMode = 'mixWithOthers';
  player.keepScreenOnWhilePlaying = false;
}

function VideoPlayer({ uri, isPlaying }) {
  const { appState } = useServices();
  const player = useVideoPlayer(uri, configurePlayer);

  useEffect(() => {
    if (!isPlaying) {
      player.pause();
      return undefined;
    }
    player.play();
    // expo-video pauses in the background, as behind Android's share sheet, and does not resume.
    return appState.onChange((isActive) => isActive && player.play());
  }, [appState, player, isPlaying]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="cover"
      // Android's default SurfaceView ignores rounded corners.
      surfaceType="textureView"
      style={styles.picture}
    />
  );
}

function GifPlayer({ uri, isPlaying }) {
  // `autoplay` applies when the image loads, so a change remounts the view.
  return (
    <Image
      key={String(isPlaying)}
      source={{ uri }}
      autoplay={isPlaying}
      cachePolicy="none"
      style={styles.picture}
    />
  );
}

/** Loops a rendered animation, filling its parent. */
export default function AnimationPlayer({ output, isPlaying }) {
  const { files } = useServices();
  const Player = output.mimeType.startsWith('video/') ? VideoPlayer : GifPlayer;
  return <Player uri={files.getUri(output.path)} isPlaying={isPlaying} />;
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: '100%' },
});
