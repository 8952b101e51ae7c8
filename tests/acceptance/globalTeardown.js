export default async function stopSharedServer() {
  await globalThis.devServer.stop();
}
