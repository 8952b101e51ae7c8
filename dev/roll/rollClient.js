export const ROLL_PATH = '/camera-roll';

/** Returns a `loadRoll` for the fake camera that reads the roll from the development server. */
export function createRollLoader(serverUrl) {
  return async function loadRoll(model, { shotCount = 0 } = {}) {
    async function fetchResource(resource, parameters) {
      const query = new URLSearchParams({ model, shotCount, ...parameters });
      const url = `${serverUrl}${ROLL_PATH}/${resource}?${query}`;
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} failed: ${await response.text()}`);
      return response;
    }

    const listing = await (await fetchResource('listing')).json();
    return listing.map((photo, index) => ({
      ...photo,
      readSha1: async () => (await fetchResource('sha1', { index })).text(),
      readBytes: async () => readBody(await fetchResource('file', { index })),
      async readThumb() {
        const bytes = await readBody(await fetchResource('thumbnail', { index }));
        return { bytes, extension: 'jpg' };
      },
    }));
  };
}

async function readBody(response) {
  return new Uint8Array(await response.arrayBuffer());
}
