const CONSTANTS = { NO_ERROR: 0, OUT_OF_MEMORY: 0x505 };
const BLOCKING_METHOD = /^(get[A-Z]|flushEXP|readPixels|checkFramebufferStatus)/;

/**
 * A GL context that draws nothing but has the lifecycle of expo-gl's. Its `state` records:
 *
 * - `liveObjects`: created and not deleted
 * - `violations`: calls that would freeze or corrupt a phone
 * - `screenViewports`: the [width, height] of each presented frame
 *
 * and a test may set its `isTeardownQueued`, `isDestroyed` and `errorCode`.
 */
export function createFakePhoneGl(appState, { supportsWebGL2 = true, maxTextureSize = 4096 } = {}) {
  const state = {
    liveObjects: new Set(),
    violations: [],
    screenViewports: [],
    drawCount: 0,
    isTeardownQueued: false,
    isDestroyed: false,
    errorCode: CONSTANTS.NO_ERROR,
  };
  let viewport;
  const methods = {
    getError: () => state.errorCode,
    getParameter: () => maxTextureSize,
    getProgramParameter: (program, name) => (name === 'LINK_STATUS' ? true : 0),
    viewport: (x, y, width, height) => (viewport = [width, height]),
    drawArrays: () => (state.drawCount += 1),
    endFrameEXP: () => state.screenViewports.push(viewport),
  };

  function callMethod(name, args) {
    if (state.isDestroyed) return undefined;
    if (BLOCKING_METHOD.test(name) && !appState.isActive()) {
      state.violations.push(`${name} while the app is inactive`);
    }
    if (BLOCKING_METHOD.test(name) && state.isTeardownQueued) {
      state.violations.push(`${name} behind the teardown`);
    }
    if (name.startsWith('delete') && !state.liveObjects.delete(args[0])) {
      state.violations.push(`${name} of a deleted object`);
    }
    if (!name.startsWith('create')) return methods[name]?.(...args);
    const object = { name };
    state.liveObjects.add(object);
    return object;
  }

  return new Proxy(
    { ...CONSTANTS, state, supportsWebGL2, then: undefined },
    {
      get(properties, name) {
        if (name in properties) return properties[name];
        return /^[A-Z]/.test(name) ? name : (...args) => callMethod(name, args);
      },
    },
  );
}
