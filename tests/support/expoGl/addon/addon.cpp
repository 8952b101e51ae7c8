// Takes the place of expo-gl's Swift and Java: creates contexts and runs their GL threads.

#include <EGL/egl.h>
#include <EGL/eglext.h>

#include <condition_variable>
#include <map>
#include <thread>

#include "EXGLNativeApi.h"
#include "EXJsiUtils.h"

namespace {

/** A thread with a current EGL context, which runs expo-gl's queued batches on request. */
class GlThread {
 public:
  GlThread(EXGLContextId contextId, EGLint surfaceSizePixels) : contextId(contextId) {
    const EGLint configAttributes[] = {
        EGL_SURFACE_TYPE, EGL_PBUFFER_BIT, EGL_RENDERABLE_TYPE, EGL_OPENGL_ES3_BIT,
        EGL_RED_SIZE, 8, EGL_GREEN_SIZE, 8, EGL_BLUE_SIZE, 8, EGL_ALPHA_SIZE, 8, EGL_NONE};
    const EGLint contextAttributes[] = {EGL_CONTEXT_MAJOR_VERSION, 3, EGL_NONE};
    const EGLint surfaceAttributes[] = {
        EGL_WIDTH, surfaceSizePixels, EGL_HEIGHT, surfaceSizePixels, EGL_NONE};

    EGLConfig config = nullptr;
    EGLint configCount;
    display = eglGetPlatformDisplay(EGL_PLATFORM_SURFACELESS_MESA, EGL_DEFAULT_DISPLAY, nullptr);
    eglInitialize(display, nullptr, nullptr);
    eglChooseConfig(display, configAttributes, &config, 1, &configCount);
    context = eglCreateContext(display, config, EGL_NO_CONTEXT, contextAttributes);
    surface = eglCreatePbufferSurface(display, config, surfaceAttributes);
    if (context == EGL_NO_CONTEXT || surface == EGL_NO_SURFACE) {
      throw std::runtime_error("No OpenGL ES 3 context: EGL error " + std::to_string(eglGetError()));
    }
    thread = std::thread(&GlThread::runBatches, this);
  }

  ~GlThread() {
    setFlag(isStopRequested);
    thread.join();
    eglDestroySurface(display, surface);
    eglDestroyContext(display, context);
  }

  void requestFlush() { setFlag(isFlushRequested); }

 private:
  void setFlag(bool &flag) {
    std::lock_guard lock(mutex);
    flag = true;
    condition.notify_one();
  }

  /** Returns false once the thread must stop. */
  bool waitForFlushRequest() {
    std::unique_lock lock(mutex);
    condition.wait(lock, [this] { return isFlushRequested || isStopRequested; });
    isFlushRequested = false;
    return !isStopRequested;
  }

  void runBatches() {
    eglMakeCurrent(display, surface, surface, context);
    while (waitForFlushRequest()) EXGLContextFlush(contextId);
    eglReleaseThread();
  }

  EGLDisplay display;
  EGLContext context;
  EGLSurface surface;
  EXGLContextId contextId;
  std::mutex mutex;
  std::condition_variable condition;
  bool isFlushRequested = false;
  bool isStopRequested = false;
  std::thread thread;
};

std::map<EXGLContextId, GlThread> glThreads;

/** createContext(surfaceSizePixels) returns an ID; the context is `__EXGLContexts[id]`. */
jsi::Value createContext(jsi::Runtime &runtime, const jsi::Value &, const jsi::Value *args, size_t) {
  EXGLContextId id = EXGLContextCreate();
  GlThread &glThread = glThreads.try_emplace(id, id, args[0].asNumber()).first->second;
  EXGLContextPrepare(&runtime, id, [&glThread] { glThread.requestFlush(); });
  return static_cast<double>(id);
}

jsi::Value destroyContext(jsi::Runtime &, const jsi::Value &, const jsi::Value *args, size_t) {
  EXGLContextId id = args[0].asNumber();
  glThreads.erase(id);
  EXGLContextDestroy(id);
  return jsi::Value::undefined();
}

}  // namespace

NAPI_MODULE_INIT() {
  jsi::env = env;
  // Stops remaining threads before Mesa's exit handlers run.
  napi_add_env_cleanup_hook(env, [](void *) { glThreads.clear(); }, nullptr);
  jsi::Object module(exports);
  expo::gl_cpp::setFunctionOnObject(jsi::sharedRuntime, module, "createContext", createContext);
  expo::gl_cpp::setFunctionOnObject(jsi::sharedRuntime, module, "destroyContext", destroyContext);
  return exports;
}
