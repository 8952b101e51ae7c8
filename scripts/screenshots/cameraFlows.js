import { connectCamera, goBack } from '../browserApp/steps';
import {
  configureCamera,
  configureDevice,
  controlCamera,
  controlStore,
  deleteOnCamera,
  failMethod,
  holdMethod,
  pickFile,
  pressButton,
  pressText,
  pressTile,
  restoreMethod,
  selectPhotos,
  waitForError,
  waitForProgress,
  waitForText,
  waitForThumbnails,
} from './actions';
import { showIcon, showSplash } from './launch';
import { failDatabase, holdGalleryQueries } from './pageSetup';
import { defineMainState, defineState } from './state';

const openConnect = [pressButton('gallery.connect'), waitForText('connect.heading')];
const pressConnect = pressButton('connect.connect');
const openShutter = [pressButton('gallery.shutter'), waitForText('shutter.ready')];
const pressShutter = pressButton('shutter.button');
const holdCalls = (...heldCalls) => configureCamera({ heldCalls });
const failConnect = (code) => [
  configureCamera({ connectErrorCode: code }),
  pressConnect,
  waitForError(code),
];

const CONNECT_STATES = [
  defineMainState('gallery-empty', waitForText('gallery.emptyTitle')),
  defineMainState('connect-instructions', openConnect),
  defineMainState('connect-timeout', failConnect('cameraTimeout')),
  defineState('connect-unsupported-camera', failConnect('unsupportedCamera')),
  defineState('connect-local-network-denied', failConnect('localNetworkDenied')),
  defineState(
    'connect-not-on-wifi',
    configureDevice({ isOnWifi: false }),
    pressConnect,
    waitForError('notOnWifi'),
  ),
  defineState('gallery-error', goBack, waitForText('connection.error')),
  defineState(
    'connect-connecting',
    configureDevice({ isOnWifi: true }),
    configureCamera({ connectErrorCode: null }),
    holdCalls('connect'),
    openConnect,
    pressConnect,
  ),
  defineState('gallery-connecting', goBack, waitForText('connection.connecting')),
  defineState(
    'connect-syncing',
    pressText('connection.connecting'),
    holdCalls('listRoll'),
    waitForText('connect.syncing'),
  ),
  defineState('connect-connected', holdCalls('getThumb'), waitForText('connect.refresh')),
  defineState('gallery-thumbnails-loading', goBack),
  defineState('gallery-thumbnails-failed', configureCamera({ failsThumbnails: true }), holdCalls()),
  defineState(
    'gallery-file-refused',
    pickFile('IMG_0042.lfr', 'Not a photo'),
    waitForText('queue.nothingImported'),
  ),
];

const QUEUE_STATES = [
  defineMainState('gallery-connected', connectCamera, waitForThumbnails),
  defineMainState('gallery-selection', selectPhotos('IMG_0005', 'IMG_0003', 'IMG_0001')),
  defineMainState(
    'gallery-queue-running',
    configureCamera({ holdAtFraction: 0.6 }),
    pressButton('gallery.importSelected', { count: 3 }),
    waitForProgress(15),
  ),
  defineState(
    'gallery-queue-paused',
    configureCamera({ connectErrorCode: 'cameraTimeout' }),
    controlCamera('dropConnection'),
    waitForText('queue.paused'),
  ),
  defineState(
    'gallery-queue-partly-failed',
    configureCamera({ connectErrorCode: null, holdAtFraction: null }),
    connectCamera,
    waitForText('queue.details'),
  ),
  defineState('gallery-queue-summary', pressButton('queue.details')),
  defineMainState(
    'gallery-three-badges',
    pressButton('common.done'),
    deleteOnCamera('IMG_0001'),
    waitForText('gallery.badges.deletedFromCamera'),
  ),
  defineState('gallery-pro', controlStore('grantPro'), waitForText('gallery.pro')),
  defineState(
    'gallery-disconnected',
    pressText('connection.connected'),
    pressButton('connect.disconnect'),
    goBack,
  ),
];

const DETAIL_STATES = [
  defineMainState('detail-ready', connectCamera, waitForThumbnails, pressTile('IMG_0003')),
  defineMainState(
    'detail-importing',
    configureCamera({ holdAtFraction: 0.6 }),
    pressButton('photoDetail.import'),
    waitForProgress(50),
  ),
  defineState(
    'detail-retrying',
    holdCalls('connect'),
    controlCamera('dropConnection'),
    waitForText('photoDetail.status.retrying'),
  ),
  defineState(
    'detail-failed',
    configureCamera({ holdAtFraction: null, corruptsDownload: true }),
    holdCalls(),
    waitForText('common.retry'),
  ),
  defineState(
    'detail-not-enough-storage',
    configureDevice({ freeBytes: 1e6 }),
    pressButton('common.retry'),
    waitForError('notEnoughStorage'),
  ),
  defineState(
    'detail-no-longer-on-camera',
    deleteOnCamera('IMG_0003'),
    waitForText('photoDetail.goneTitle'),
  ),
  defineState(
    'detail-camera-disconnected',
    pressButton('photoDetail.backToPhotos'),
    pressTile('IMG_0004'),
    controlCamera('dropConnection'),
  ),
  defineState(
    'detail-developing',
    goBack,
    connectCamera,
    configureDevice({ freeBytes: 1e10 }),
    configureCamera({ corruptsDownload: false }),
    holdMethod('lightField.verifyOriginal'),
    pressTile('IMG_0004'),
    pressButton('photoDetail.import'),
    waitForText('photoDetail.status.verifying'),
  ),
];

const SHUTTER_STATES = [
  defineState(
    'shutter-ready-without-photos',
    connectCamera,
    [1, 2, 3, 4, 5].map((number) => deleteOnCamera(`IMG_000${number}`)),
    openShutter,
  ),
  defineState('shutter-waiting', holdMethod('camera.fireShutter'), pressShutter),
  defineMainState(
    'shutter-ready',
    restoreMethod,
    pressShutter,
    pressShutter,
    waitForText('shutter.ready'),
    goBack,
    waitForThumbnails,
    openShutter,
  ),
  defineState(
    'shutter-refused',
    configureCamera({ shutterRefusal: 'Card full' }),
    pressShutter,
    waitForError('shutterRefused'),
  ),
  defineState(
    'shutter-timed-out',
    configureCamera({ shutterRefusal: null, shutterTimesOut: true }),
    pressShutter,
    waitForError('shutterTimeout'),
  ),
  defineState(
    'shutter-disconnected',
    goBack,
    openShutter,
    controlCamera('dropConnection'),
    waitForText('shutter.disconnected'),
  ),
];

const LAUNCH_STATES = [
  defineState('app-database-unavailable', waitForError('databaseUnavailable')),
  defineState('app-splash', showSplash),
  defineState('app-icon', showIcon),
];

export const CAMERA_FLOWS = [
  { states: LAUNCH_STATES, prepare: failDatabase },
  {
    states: [
      defineState(
        'app-error-boundary',
        failMethod('files.getUri', 'unexpected'),
        openConnect,
        pressConnect,
        waitForError('unexpected'),
      ),
    ],
    expectsErrors: true,
  },
  {
    states: [defineState('gallery-loading', waitForText('gallery.title'))],
    prepare: holdGalleryQueries,
  },
  { states: CONNECT_STATES },
  { states: QUEUE_STATES },
  { states: DETAIL_STATES },
  { states: SHUTTER_STATES },
];
