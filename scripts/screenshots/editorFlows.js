import { connectCamera, goBack, waitForEditor } from '../browserApp/steps';
import {
  configureCamera,
  configureDevice,
  failMethod,
  holdMethod,
  pinchPicture,
  pressButton,
  pressText,
  pressTile,
  restoreMethod,
  selectOption,
  setSlider,
  tapImage,
  toggleSwitch,
  waitForError,
  waitForProgress,
  waitForRefinement,
  waitForText,
  waitForThumbnails,
  waitUntilHidden,
} from './actions';
import { exposeRenderer } from './pageSetup';
import { defineMainState, defineState } from './state';

const startImport = (photoName) => [
  connectCamera,
  waitForThumbnails,
  pressTile(photoName),
  pressButton('photoDetail.import'),
];
const reopenWithError = (code) => [
  goBack,
  failMethod('lightField.openRenderer', code),
  pressTile('IMG_0005'),
  waitForError(code),
];
const dismissHint = pressButton('editor.hint.dismiss');
const toggleDepthOverlay = toggleSwitch('editor.depthOverlay');
const pressExport = pressButton('editor.exportPhoto');
const pressRender = pressButton('animate.render');
const waitForResult = waitForText('animate.saveToLibrary');
const denyPermission = configureDevice({ allowsPhotoLibrary: false });
const waitForPermissionDialog = waitForText('common.openSettings');

const EDITOR_STATES = [
  defineState(
    'editor-opening',
    holdMethod('lightField.openRenderer'),
    startImport('IMG_0005'),
    waitForText('editor.exportPhoto'),
  ),
  defineMainState('editor-first-use-hint', restoreMethod, waitForEditor, waitForRefinement),
  defineMainState('editor-focus', dismissHint),
  defineMainState('editor-info-sheet', pressButton('photoInfo.title')),
  defineMainState(
    'editor-adjust',
    pressButton('common.close'),
    selectOption('editor.adjustTab'),
    setSlider('brightness', 0.56),
    setSlider('saturation', 0.4),
  ),
  defineState(
    'editor-exporting',
    selectOption('editor.focusTab'),
    holdMethod('mediaLibrary.saveFile'),
    pressExport,
  ),
  defineState('editor-saved', restoreMethod, waitForText('output.saved')),
  defineState(
    'editor-permission-denied',
    waitUntilHidden('output.saved'),
    denyPermission,
    pressExport,
    waitForPermissionDialog,
  ),
  defineState('editor-depth-overlay', pressButton('common.cancel'), toggleDepthOverlay),
  defineState('editor-zoomed', toggleDepthOverlay, pinchPicture),
  defineState('editor-damaged-file', reopenWithError('alteredFile')),
  defineState('editor-unsupported-gpu', reopenWithError('unsupportedGpu')),
];

const ANIMATE_STATES = [
  defineMainState(
    'animate-motion',
    startImport('IMG_0003'),
    dismissHint,
    pressButton('editor.animate'),
    pressButton('animate.pause'),
    waitForRefinement,
  ),
  defineMainState('animate-output', pressText('animate.tabs.output')),
  defineState(
    'animate-nothing-moves',
    pressText('animate.tabs.motion'),
    selectOption('animate.path.none'),
  ),
  defineState(
    'animate-rack-points',
    selectOption('animate.focusMode.rack'),
    tapImage('animate.preview', 0.4, 0.35),
  ),
  defineState(
    'animate-vertical-crop',
    selectOption('animate.focusMode.fixed'),
    selectOption('animate.path.wiggle'),
    pressText('animate.tabs.output'),
    selectOption('animate.seconds', { seconds: 2 }),
    selectOption('animate.orientation.vertical'),
  ),
  defineState('animate-rendering', pressRender, waitForProgress(25)),
  // On a software rasteriser the whole render can exceed the timeout of a single step.
  defineState('animate-rendered-video', [45, 65, 85].map(waitForProgress), waitForResult),
  defineState(
    'animate-failed',
    pressButton('animate.edit'),
    selectOption('animate.orientation.landscape'),
    selectOption('animate.format.gif'),
    failMethod('files.appendBytes', 'notEnoughStorage'),
    pressRender,
    waitForError('notEnoughStorage'),
  ),
  defineState('animate-rendered-gif', restoreMethod, pressRender, waitForResult),
  defineState(
    'animate-permission-denied',
    denyPermission,
    pressButton('animate.saveToLibrary'),
    waitForPermissionDialog,
  ),
];

export const EDITOR_FLOWS = [
  { states: EDITOR_STATES },
  {
    states: [
      defineState(
        'editor-illum',
        configureCamera({ model: 'gen2' }),
        startImport('IMG_0004'),
        dismissHint,
        waitForRefinement,
      ),
    ],
  },
  { states: ANIMATE_STATES },
].map((flow) => ({ ...flow, prepare: exposeRenderer }));
