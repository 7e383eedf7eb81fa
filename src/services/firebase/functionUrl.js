export function getFunctionUrl(
  { projectId, functionsRegion, emulator },
  functionName,
) {
  return emulator
    ? `http://${emulator.host}:${emulator.functionsPort}/${projectId}/${functionsRegion}/${functionName}`
    : `https://${functionsRegion}-${projectId}.cloudfunctions.net/${functionName}`;
}
