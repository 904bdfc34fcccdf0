export default async function stopStandIn(): Promise<void> {
  await globalThis.runningStandIn?.stop();
}
