import { getFileStem } from '../../models/paths';

// Lytro Desktop names the processed files of IMG_0001.lfp IMG_0001-stk.lfp and IMG_0001-dm.lfp.
const PROCESSED_SUFFIX = /-(stk|dm)$/;
// Splitter tools pair IMG_0001_imageRef0.raw with IMG_0001_metadataRef0.json, where frame index 0
// is optional, or IMG_0001__frame.raw with IMG_0001__frame_metadata.json.
const SECTION_SUFFIX = /_(?:image|metadata)ref0*(\d*)$/;
const FRAME_METADATA_SUFFIX = /__frame_metadata$/;
const CAMERA_METADATA_NAME = /\.txt$/i;

function getGroupKey(fileName) {
  return getFileStem(fileName)
    .toLowerCase()
    .replace(PROCESSED_SUFFIX, '')
    .replace(SECTION_SUFFIX, '_imageref$1')
    .replace(FRAME_METADATA_SUFFIX, '__frame');
}

/** Groups the files whose names suggest one photo, without reading any of them. */
export function groupFilesByName(pickedFiles) {
  const groups = new Map();
  for (const file of pickedFiles) {
    const key = getGroupKey(file.name);
    groups.set(key, [...(groups.get(key) ?? []), file]);
  }
  return [...groups.values()];
}

export async function releaseFiles(pickedFiles) {
  await Promise.allSettled(pickedFiles.map((file) => file.release()));
}

/** Like identifyFile, but a container without light-field data is 'processed'. */
async function classifyFile(lightField, file) {
  const kind = await lightField.identifyFile(file);
  if (kind !== 'container') return kind;
  return lightField.readPictureInfo(file).then(
    () => kind,
    (error) => (error.code === 'noLightFieldData' ? 'processed' : kind),
  );
}

/**
 * Pairs the largest unidentified file with a metadata file, preferring the camera's own. Files of
 * equal name come from different directories, and nothing tells which belong together.
 */
function findRawPair(otherFiles, metadataFiles) {
  const names = [...otherFiles, ...metadataFiles].map((file) => file.name.toLowerCase());
  const isAmbiguous = new Set(names).size < names.length;
  if (isAmbiguous || otherFiles.length === 0 || metadataFiles.length === 0) return null;
  const [rawFile] = [...otherFiles].sort((first, second) => second.sizeBytes - first.sizeBytes);
  const cameraMetadataFile = metadataFiles.find((file) => CAMERA_METADATA_NAME.test(file.name));
  return [rawFile, cameraMetadataFile ?? metadataFiles[0]];
}

/**
 * Splits one group, by content, into at least one argument for importFile. Processed and surplus
 * metadata files that accompany a photo, such as an Illum's small .LFP, are left out.
 */
export async function splitFileGroup({ lightField }, group) {
  if (group.length === 1) return [group];
  const filesByKind = { container: [], processed: [], metadata: [], other: [] };
  for (const file of group) filesByKind[await classifyFile(lightField, file)].push(file);
  const { container, metadata, other } = filesByKind;

  const rawPair = findRawPair(other, metadata);
  if (!rawPair && container.length === 0) return group.map((file) => [file]);

  const isUnpaired = (file) => !rawPair?.includes(file);
  const singleFiles = [...container, ...other].filter(isUnpaired).map((file) => [file]);
  return rawPair ? [rawPair, ...singleFiles] : singleFiles;
}
