import { StyleSheet, View } from 'react-native';

import AnimationResult from '../components/animate/AnimationResult';
import { CROP_CORNER_RADIUS } from '../components/animate/CropFrame';
import OptionsPanel from '../components/animate/OptionsPanel';
import PictureFrame from '../components/animate/PictureFrame';
import PlayButton from '../components/animate/PlayButton';
import PreviewOverlay from '../components/animate/PreviewOverlay';
import RenderControls from '../components/animate/RenderControls';
import RenderProgress from '../components/animate/RenderProgress';
import FatalError from '../components/FatalError';
import PhotoSurface from '../components/PhotoSurface';
import ScreenFooter from '../components/ScreenFooter';
import { usePhoto } from '../contexts/PhotosContext';
import { useAnimationOptions } from '../hooks/useAnimationOptions';
import { useAnimationPreview } from '../hooks/useAnimationPreview';
import { useAnimationRender } from '../hooks/useAnimationRender';
import { usePhotoRenderer } from '../hooks/usePhotoRenderer';
import { usePlayback } from '../hooks/usePlayback';
import { canRenderAnimation, findMotionProblem } from '../modules/light-field/animation';

export default function AnimateScreen({ route }) {
  const { photoId, edit } = route.params;
  const photo = usePhoto(photoId);
  const photoRenderer = usePhotoRenderer(photo);
  const { renderer, waitForRenderer, surfaceProps, errorCode, reopenRenderer } = photoRenderer;
  const [options, setOption] = useAnimationOptions(photo);
  const [isPlaying, setIsPlaying] = usePlayback();
  const render = useAnimationRender({ photo, edit, options, waitForRenderer });
  const isRendering = render.status === 'rendering';
  const isDone = render.status === 'done';
  const isEditable = !isRendering && !isDone;
  useAnimationPreview(photoRenderer, { edit, options, isPlaying: isPlaying && isEditable });

  if (errorCode && !isDone) return <FatalError code={errorCode} onRetry={reopenRenderer} />;

  // The options stay mounted under the result, so Edit returns without developing the photo again.
  return (
    <View style={styles.screen}>
      {/* Flattening this view and restoring it would detach the GL view, and lose its context. */}
      <View collapsable={false} aria-hidden={isDone} style={styles.screen}>
        <PictureFrame
          aspectRatio={photo.info.width / photo.info.height}
          borderRadius={CROP_CORNER_RADIUS}
        >
          {(size) => (
            <>
              <PhotoSurface {...surfaceProps} />
              <PreviewOverlay
                size={size}
                options={options}
                isDisabled={!isEditable}
                onChange={setOption}
              />
              {renderer && isEditable && canRenderAnimation(options) && (
                <PlayButton isPlaying={isPlaying} onChange={setIsPlaying} />
              )}
            </>
          )}
        </PictureFrame>
        <OptionsPanel options={options} isDisabled={!isEditable} onChange={setOption} />
        <ScreenFooter>
          {isRendering ? (
            <RenderProgress fraction={render.fraction} onCancel={render.resetRender} />
          ) : (
            <RenderControls
              options={options}
              motionProblem={findMotionProblem({ renderer, edit, options })}
              errorCode={render.errorCode}
              onRender={render.startRender}
            />
          )}
        </ScreenFooter>
      </View>
      {isDone && (
        <AnimationResult
          output={render.output}
          durationS={options.durationS}
          onEdit={render.resetRender}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
