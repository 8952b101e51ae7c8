import { readFileSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../../app.config';

const ICON_WIDTH = 180;
const [, splash] = appConfig.expo.plugins.find(([name]) => name === 'expo-splash-screen');

/** The phone draws the icon and the splash screen, so they are composed here from app.config.js. */
function showAsset({ page }, assetPath, imageStyle) {
  const data = readFileSync(path.resolve(__dirname, '../..', assetPath), 'base64');
  return page.setContent(`
    <body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${splash.backgroundColor}">
      <img src="data:image/png;base64,${data}" style="${imageStyle}">
    </body>`);
}

export const showIcon = (app) =>
  showAsset(
    app,
    appConfig.expo.icon,
    `width: ${ICON_WIDTH}px; border-radius: 22%; outline: 1px solid #444`,
  );
export const showSplash = (app) => showAsset(app, splash.image, `width: ${splash.imageWidth}px`);
