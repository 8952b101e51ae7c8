import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MESA_VENDOR_FILE = '/usr/share/glvnd/egl_vendor.d/50_mesa.json';

const MESA_FLAGS = [
  '--use-gl=angle',
  '--use-angle=gl-egl',
  '--ignore-gpu-blocklist',
  '--enable-gpu',
];
const SWIFTSHADER_FLAGS = ['--use-angle=swiftshader'];
const COMMON_FLAGS = [
  // Also lets Chromium fall back to SwiftShader where Mesa is installed incompletely.
  '--enable-unsafe-swiftshader',
  // A software rasteriser on a busy machine can exceed the watchdog's timeout.
  '--disable-gpu-watchdog',
  // Compositing pages through a software GL driver costs several times more than Chromium's own path.
  '--disable-gpu-compositing',
  // The first two features cost a CPU second after launch. The flag replaces Playwright's own list,
  // so it repeats the features that use the network.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,MediaRouter,DialMediaRouteProvider,OptimizationHints,Translate',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

function findExecutable() {
  const explicitPath = process.env.CHROMIUM_PATH;
  const listCandidates = (directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name));
  const candidates = explicitPath
    ? [explicitPath]
    : process.env.PATH.split(path.delimiter).flatMap(listCandidates);
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `Chromium was not found: install it, or set CHROMIUM_PATH (now ${explicitPath ?? 'unset'}) to its executable`,
    );
  }
  return executablePath;
}

/** Starts headless Chromium on Mesa llvmpipe, or on the slower SwiftShader where Mesa is absent. */
export function launchChromium() {
  return chromium.launch({
    executablePath: findExecutable(),
    args: [...(existsSync(MESA_VENDOR_FILE) ? MESA_FLAGS : SWIFTSHADER_FLAGS), ...COMMON_FLAGS],
    env: { ...process.env, EGL_PLATFORM: 'surfaceless', LIBGL_ALWAYS_SOFTWARE: '1' },
  });
}
