// A flow's `prepare` functions, which run in the page before the app's first render.

export function failDatabase({ services }) {
  services.sqlite.openDatabase = () => Promise.reject(new Error('Injected fault in openDatabase'));
}

export function holdGalleryQueries({ services: { sqlite } }) {
  const { openDatabase } = sqlite;
  sqlite.openDatabase = async () => {
    const database = await openDatabase();
    const getAllAsync = database.getAllAsync.bind(database);
    database.getAllAsync = (...parameters) =>
      document.querySelector('[data-testid=gallery]')
        ? new Promise(() => {})
        : getAllAsync(...parameters);
    return database;
  };
}

export function holdPrice({ services }) {
  services.entitlements.controls.holdCall('getPrice');
}

/** Lets `waitForRefinement` reach the renderer that is on screen. */
export function exposeRenderer({ services: { lightField } }) {
  const { openRenderer } = lightField;
  lightField.openRenderer = (options) => (window.rendererPromise = openRenderer(options));
}
