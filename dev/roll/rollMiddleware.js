import { createDirectoryRollLoader } from './directoryRoll';
import { loadGeneratedRoll, renderAllScenes } from './generatedRoll';
import { ROLL_PATH } from './rollClient';
import { createRollResponse } from './rollResponse';
import { removeStaleFiles } from './sceneCache';

function selectRollLoader() {
  const directory = process.env.CAMERA_ROLL_DIRECTORY;
  if (directory) return createDirectoryRollLoader(directory);
  // A person is about to tap Connect. Automated runs render a scene only if they request it.
  if (!process.env.CI) {
    removeStaleFiles();
    renderAllScenes().catch(console.error);
  }
  return loadGeneratedRoll;
}

/** Serves the fake camera's roll, and passes every other request to `metroMiddleware`. */
export function createRollMiddleware(metroMiddleware) {
  const loadRoll = selectRollLoader();
  return function handleRequest(request, response, next) {
    if (!request.url.startsWith(`${ROLL_PATH}/`)) return metroMiddleware(request, response, next);
    createRollResponse(loadRoll, new URL(request.url, 'http://localhost')).then(
      ({ status, contentType, body }) =>
        response.writeHead(status, { 'Content-Type': contentType }).end(body),
    );
  };
}
